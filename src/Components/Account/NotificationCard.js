import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatTimestamp} from '../../Services/dateTime';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Column, Row} from '../Common/Layout';
import {StatusChip} from '../Common/StatusChip';

const KIND_STYLES = {
  booking_confirmed: {icon: 'ticket-confirmation-outline', tone: 'success'},
  booking_rebooked: {icon: 'calendar-check-outline', tone: 'success'},
  booking_expired: {icon: 'timer-off-outline', tone: 'neutral'},
  booking_cancelled: {icon: 'close-circle-outline', tone: 'danger'},
  receipt_rejected: {icon: 'receipt-text-remove-outline', tone: 'danger'},
  voyage_delayed: {icon: 'clock-alert-outline', tone: 'warning'},
  voyage_rescheduled: {icon: 'calendar-clock-outline', tone: 'warning'},
  voyage_cancelled: {icon: 'close-circle-outline', tone: 'danger'},
  refund_created: {icon: 'cash-refund', tone: 'warning'},
  refund_sent: {icon: 'cash-check', tone: 'success'},
  trip_reminder: {icon: 'bag-suitcase-outline', tone: 'primary'},
  receipt_uploaded: {icon: 'receipt-text-outline', tone: 'primary'},
  receipt_overdue: {icon: 'receipt-text-clock-outline', tone: 'danger'},
  payment_reversed: {icon: 'credit-card-refund-outline', tone: 'danger'},
};

/** One notification in the inbox. */
export function NotificationCard({
  notification: {kind, title, body, createdAt},
  isNew,
  onPress,
}) {
  const {t} = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon="bell-outline" {...KIND_STYLES[kind]} />
      <Column isFlexible gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText>{body}</AppText>
        <Row isSpread isWrapping>
          <AppText variant="caption" color="textSecondary">
            {formatTimestamp(createdAt)}
          </AppText>
          {isNew && <StatusChip tone="warning" label={t('inbox.new')} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
});

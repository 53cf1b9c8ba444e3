import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../Theme';
import {DisruptionBanner} from '../Bookings/DisruptionBanner';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {CardSection} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Column} from '../Common/Layout';

/** In place of the QR code: why the booking was cancelled, and the next step. */
export function CancelledTicketNotice({booking, actionTitle, onAction}) {
  const {t} = useTranslation();
  return (
    <CardSection>
      <Column gap="md" style={styles.heading}>
        <IconTile icon="qrcode-remove" tone="neutral" size={72} />
        <AppText role="heading" variant="subheading" align="center">
          {t('ticket.invalid')}
        </AppText>
      </Column>
      <DisruptionBanner booking={booking} />
      <Button title={actionTitle} onPress={() => onAction()} />
    </CardSection>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', paddingVertical: spacing.xs},
});

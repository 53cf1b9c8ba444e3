import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../../Hooks/useIsNarrowLayout';
import {formatTime} from '../../../Services/dateTime';
import {formatFullId} from '../../../Services/manifest';
import {joinDetails} from '../../../Services/text';
import {spacing} from '../../../Theme';
import {BOOKING_STATUS_STYLES} from '../../Cards/BookingStatusChip';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {Card} from '../../Common/Card';
import {IconButton} from '../../Common/IconButton';
import {Column, Row} from '../../Common/Layout';
import {StatusChip} from '../../Common/StatusChip';

function CheckInButton({fullName, ...props}) {
  const {t} = useTranslation();
  const title = t('checkIn.submit');
  const label = `${title} ${fullName}`;
  return useIsNarrowLayout() ? (
    <IconButton
      variant="tonal"
      icon="account-arrow-right-outline"
      label={label}
      {...props}
    />
  ) : (
    <Button
      isCompact
      variant="tonal"
      title={title}
      aria-label={label}
      {...props}
    />
  );
}

/** One passenger, with Check in or the booking's state. Memoised: a manifest has hundreds of rows. */
export const ManifestRow = memo(function ManifestRowContent({
  entry,
  isDisabled,
  onCheckIn,
}) {
  const {t} = useTranslation();
  const {fullName, bookingStatus, bookingReference, checkedInAt} = entry;
  return (
    <Card style={styles.card}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{fullName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(t(`trip.classes.${entry.class}`), bookingReference)}
          </AppText>
        </Column>
        {bookingStatus === 'confirmed' && (
          <CheckInButton
            fullName={fullName}
            isDisabled={isDisabled}
            onPress={() => onCheckIn(entry)}
          />
        )}
      </Row>
      <Row gap="sm" isSpread isWrapping>
        <AppText variant="caption">{formatFullId(entry)}</AppText>
        {bookingStatus !== 'confirmed' && (
          <StatusChip
            {...BOOKING_STATUS_STYLES[bookingStatus]}
            label={
              checkedInAt
                ? t('manifest.checkedInAt', {time: formatTime(checkedInAt)})
                : t(`trip.bookingStatuses.${bookingStatus}`)
            }
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.none, paddingVertical: spacing.md},
});

import {useTranslation} from 'react-i18next';
import {useCheckIn} from '../../../Hooks/useCheckIn';
import {useIsOffline} from '../../../Hooks/useIsOffline';
import {formatFullId} from '../../../Services/manifest';
import {AppText} from '../../Common/AppText';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ErrorBanner} from '../../Common/ErrorBanner';
import {Column} from '../../Common/Layout';
import {OfflineReason} from '../../Common/OfflineReason';
import {useToast} from '../../Common/Toast';
import {BottomSheet} from '../../Sheets/BottomSheet';
import {CheckInResult} from './CheckInResult';

/** Checks in a booking without its QR code. `entries` are all its passengers in the manifest. */
export function BookingCheckInSheet({voyageId, entries, onClose}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const {outcome, isChecking, submitCode} = useCheckIn(voyageId);
  const [{ticketCode, bookingReference, pax}] = entries;

  async function handleConfirm() {
    const {result} = await submitCode(ticketCode);
    if (result === 'checked_in') {
      showToast(t('checkIn.results.checked_in', {count: pax}));
      onClose();
    }
  }

  const title = t('manifest.sheetTitle', {reference: bookingReference});
  if (outcome?.result) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <CheckInResult outcome={outcome} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {!isChecking && (
            <ErrorBanner error={outcome?.error} onRetry={handleConfirm} />
          )}
          <OfflineReason />
          <Button
            title={t('manifest.confirm', {count: pax})}
            isLoading={isChecking}
            isDisabled={isOffline}
            onPress={handleConfirm}
          />
        </>
      }>
      <Banner
        icon="card-account-details-outline"
        message={t('manifest.wholeBooking', {count: pax})}
      />
      {entries.map(entry => (
        <Column key={entry.id}>
          <AppText variant="bodyStrong">{entry.fullName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatFullId(entry)}
          </AppText>
        </Column>
      ))}
    </BottomSheet>
  );
}

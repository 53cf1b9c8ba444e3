import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useExclusiveAction} from '../../Hooks/useExclusiveAction';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {useCancelUnpaidBookingMutation} from '../../Services/Api/bookingsApi';
import {Button} from '../Common/Button';
import {ConfirmDialog} from '../Common/ConfirmDialog';
import {useToast} from '../Common/Toast';

function CancellationDialog({bookingId, onClose}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const [cancelBooking, {error}] = useCancelUnpaidBookingMutation();

  const [handleConfirm, isCancelling] = useExclusiveAction(async () => {
    const result = await cancelBooking(bookingId);
    if (!result.error) {
      showToast(t('bookings.cancel.done'));
      onClose();
    }
  });

  return (
    <ConfirmDialog
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message')}
      confirmTitle={t('bookings.cancel.confirm')}
      cancelTitle={t('bookings.cancel.keep')}
      isLoading={isCancelling}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** Cancels a booking that awaits payment, after a confirmation. */
export function CancelBookingButton({bookingId}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="dangerText"
        title={t('bookings.cancel.action')}
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CancellationDialog
          bookingId={bookingId}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

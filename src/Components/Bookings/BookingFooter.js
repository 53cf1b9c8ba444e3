import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../Hooks/useIsOffline';
import {isPaid} from '../../Services/bookingStatus';
import {Button} from '../Common/Button';
import {OfflineReason} from '../Common/OfflineReason';
import {CancelBookingButton} from './CancelBookingButton';

/** The button for a booking's next step. An unpaid booking needs a connection, and can also be cancelled. */
export function BookingFooter({booking, actionTitle, onAction}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isUnpaid = booking.status === 'awaiting_payment';
  return (
    <>
      {isUnpaid && <OfflineReason />}
      <Button
        title={
          booking.status === 'under_review'
            ? t('bookings.paymentStatus')
            : actionTitle
        }
        icon={isPaid(booking) && 'qrcode'}
        isDisabled={isUnpaid && isOffline}
        onPress={() => onAction()}
      />
      {isUnpaid && <CancelBookingButton bookingId={booking.id} />}
    </>
  );
}

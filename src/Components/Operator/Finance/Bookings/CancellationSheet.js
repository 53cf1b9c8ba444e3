import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCancelBookingAsOperatorMutation} from '../../../../Services/Api/operatorBookingsApi';
import {isPaid} from '../../../../Services/bookingStatus';
import {formatRupiah} from '../../../../Services/currency';
import {formatRefundEffect} from '../../../../Services/financeText';
import {Banner} from '../../../Common/Banner';
import {useToast} from '../../../Common/Toast';
import {FormSheet} from '../FormSheet';
import {ReasonField} from '../ReasonField';

const COMMON_REASONS = ['travellerRequest', 'duplicate', 'unavailable'];

/** Cancels one booking with a reason, after stating the refund that this creates. */
export function CancellationSheet({booking, onClose}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useForm({defaultValues: {reason: ''}});
  const [cancelBooking, {error}] = useCancelBookingAsOperatorMutation();

  async function handleSubmit({reason}) {
    const {data} = await cancelBooking({bookingId: booking.id, reason});
    if (data) {
      onClose();
      showToast(t('bookings.cancel.done'));
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('bookings.cancel.title')}
      submitTitle={t('bookings.cancel.confirm')}
      submitVariant="danger"
      error={error}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={
          booking.status === 'under_review'
            ? t('finance.cancellation.refundIfApproved', {
                amount: formatRupiah(booking.totalIdr),
              })
            : formatRefundEffect(isPaid(booking) ? booking.totalIdr : 0)
        }
        message={t('finance.cancellation.effect')}
      />
      <ReasonField
        control={form.control}
        suggestions={COMMON_REASONS.map(name =>
          t(`finance.cancellation.reasons.${name}`),
        )}
      />
    </FormSheet>
  );
}

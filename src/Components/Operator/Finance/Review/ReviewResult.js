import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../../Hooks/useServerNow';
import {formatRupiah} from '../../../../Services/currency';
import {formatRefundEffect} from '../../../../Services/financeText';
import {predictTransferEffect} from '../../../../Services/transferEffect';
import {StateMessage} from '../../../Common/StateMessage';

/** The decision that was saved on a `payment`, and the refund that it creates. Other props go to StateMessage. */
export function ReviewResult({
  booking,
  payment: {status, receivedIdr},
  ...props
}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const isRejected = status === 'rejected';
  const resultKey = isRejected ? 'review.rejected' : 'review.approved';
  const refundIdr = isRejected
    ? receivedIdr
    : predictTransferEffect(booking, receivedIdr, now).refundIdr;
  const message = t(`${resultKey}.message`, {
    reference: booking.bookingReference,
    amount: formatRupiah(receivedIdr),
  });

  return (
    <StateMessage
      illustration={isRejected ? 'underReview' : 'paid'}
      title={t(`${resultKey}.title`)}
      message={
        refundIdr > 0 ? `${message}\n${formatRefundEffect(refundIdr)}` : message
      }
      {...props}
    />
  );
}

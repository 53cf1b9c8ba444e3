import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../../Hooks/useServerNow';
import {formatRupiah} from '../../../../Services/currency';
import {isConfirmable} from '../../../../Services/transferEffect';
import {Banner} from '../../../Common/Banner';

/** Flags a repeated image, and a booking that an approval can no longer confirm. */
export function ReviewWarnings({
  review: {booking, payment, duplicateBookingReferences},
}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const refundTitle =
    booking.status === 'under_review'
      ? t('review.tripOver')
      : t('review.bookingStatus', {
          status: t(`trip.bookingStatuses.${booking.status}`),
        });

  return (
    <>
      {duplicateBookingReferences.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('review.duplicate.title')}
          message={t('review.duplicate.message', {
            references: duplicateBookingReferences.join(', '),
          })}
        />
      )}
      {!isConfirmable(booking, now) && (
        <Banner
          icon="cash-refund"
          title={refundTitle}
          message={t('review.approvalRefunds', {
            amount: formatRupiah(payment.amountIdr),
          })}
        />
      )}
    </>
  );
}

import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../../Hooks/useServerNow';
import {formatRupiah, parseRupiah} from '../../../../Services/currency';
import {formatRefundEffect} from '../../../../Services/financeText';
import {predictTransferEffect} from '../../../../Services/transferEffect';
import {Banner} from '../../../Common/Banner';
import {FormSheet} from '../FormSheet';
import {ReceivedAmountField} from '../ReceivedAmountField';

/** Approves a receipt for more than the total, which refunds the excess. Other props go to FormSheet. */
export function OverpaymentSheet({review: {booking}, onSubmit, ...sheetProps}) {
  const {t} = useTranslation();
  const now = useServerNow();
  const form = useForm({defaultValues: {amount: ''}});
  const receivedIdr = parseRupiah(form.watch('amount')) ?? 0;
  const {refundIdr} = predictTransferEffect(booking, receivedIdr, now);

  return (
    <FormSheet
      form={form}
      title={t('review.overpayment.title')}
      submitTitle={t('review.overpayment.submit')}
      onSubmit={() => onSubmit({decision: 'approve', receivedIdr})}
      {...sheetProps}>
      <ReceivedAmountField
        control={form.control}
        hint={t('finance.form.totalHint', {
          amount: formatRupiah(booking.totalIdr),
        })}
        minIdr={booking.totalIdr}
      />
      {receivedIdr >= booking.totalIdr && (
        <Banner icon="cash-refund" title={formatRefundEffect(refundIdr)} />
      )}
    </FormSheet>
  );
}

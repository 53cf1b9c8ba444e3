import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../../../Hooks/useServerNow';
import {useRecordLateTransferMutation} from '../../../../Services/Api/operatorBookingsApi';
import {
  formatInteger,
  formatRupiah,
  parseRupiah,
} from '../../../../Services/currency';
import {formatRefundEffect} from '../../../../Services/financeText';
import {predictTransferEffect} from '../../../../Services/transferEffect';
import {Banner} from '../../../Common/Banner';
import {useToast} from '../../../Common/Toast';
import {BankReferenceField} from '../BankReferenceField';
import {FormSheet} from '../FormSheet';
import {ReceivedAmountField} from '../ReceivedAmountField';

const EFFECT_TONES = {
  confirmation: 'primary',
  reinstatement: 'primary',
  underpayment: 'warning',
  refund: 'warning',
};

/** Records money that reached the bank account without a receipt, after stating what it will do. */
export function LateTransferSheet({booking, onClose}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const now = useServerNow();
  const form = useForm({
    defaultValues: {amount: formatInteger(booking.totalIdr), bankReference: ''},
  });
  const [recordTransfer, {error}] = useRecordLateTransferMutation();
  const receivedIdr = parseRupiah(form.watch('amount')) ?? 0;
  const {effect, refundIdr} = predictTransferEffect(booking, receivedIdr, now);

  async function handleSubmit({bankReference}) {
    const {data} = await recordTransfer({
      bookingId: booking.id,
      receivedIdr,
      bankReference,
    });
    if (data) {
      onClose();
      showToast(t('finance.transfer.done'));
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('finance.transfer.title')}
      submitTitle={t('finance.transfer.submit')}
      error={error}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <ReceivedAmountField
        control={form.control}
        hint={t('finance.form.totalHint', {
          amount: formatRupiah(booking.totalIdr),
        })}
      />
      <BankReferenceField control={form.control} />
      <Banner
        tone={EFFECT_TONES[effect]}
        title={t(`finance.transfer.effects.${effect}`)}
        message={refundIdr > 0 && formatRefundEffect(refundIdr)}
      />
    </FormSheet>
  );
}

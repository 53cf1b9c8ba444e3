import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCompleteRefundMutation} from '../../../../Services/Api/operatorRefundsApi';
import {formatRupiah} from '../../../../Services/currency';
import {joinDetails} from '../../../../Services/text';
import {SectionedCard} from '../../../Common/Card';
import {ListRow} from '../../../Common/ListRow';
import {useToast} from '../../../Common/Toast';
import {BankReferenceField} from '../BankReferenceField';
import {FormSheet} from '../FormSheet';

/** Records the bank's reference of a refund that an operator has transferred. */
export function CompletionSheet({refund, onCompleted, onClose}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useForm({defaultValues: {bankReference: ''}});
  const [completeRefund, {error}] = useCompleteRefundMutation();
  const {bankName, accountNumber, accountHolder} = refund.bankAccount;

  async function handleSubmit({bankReference}) {
    const {data} = await completeRefund({refundId: refund.id, bankReference});
    if (data) {
      onCompleted(data);
      showToast(t('finance.refunds.sent'));
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('finance.refunds.markSent')}
      submitTitle={t('finance.refunds.confirmSent')}
      error={error}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <SectionedCard>
        <ListRow
          icon="bank-outline"
          title={formatRupiah(refund.amountIdr)}
          subtitle={joinDetails(`${bankName} ${accountNumber}`, accountHolder)}
        />
      </SectionedCard>
      <BankReferenceField control={form.control} />
    </FormSheet>
  );
}

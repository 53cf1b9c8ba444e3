import {useTranslation} from 'react-i18next';
import {formatRupiah} from '../../Services/currency';
import {groupCharacters, normalizeIdentifier} from '../../Services/text';
import {SectionedCard} from '../Common/Card';
import {CopyRow} from '../Common/CopyRow';
import {ListRow} from '../Common/ListRow';

const ACCOUNT_GROUP_SIZE = 4;

/** Where to transfer, and how much. Numbers are copied as plain digits, which bank apps accept. */
export function TransferDetailsCard({
  payment: {bankAccount, amountIdr},
  bookingReference,
}) {
  const {t} = useTranslation();
  const accountNumber = normalizeIdentifier(bankAccount.accountNumber);
  return (
    <SectionedCard>
      <ListRow
        icon="bank-outline"
        title={bankAccount.bankName}
        subtitle={bankAccount.accountHolder}
      />
      <CopyRow
        label={t('payment.transfer.accountNumber')}
        value={groupCharacters(accountNumber, ACCOUNT_GROUP_SIZE)}
        copiedText={accountNumber}
      />
      <CopyRow
        label={t('payment.transfer.amount')}
        value={formatRupiah(amountIdr)}
        copiedText={String(amountIdr)}
      />
      <CopyRow
        label={t('payment.transfer.note')}
        value={bookingReference}
        copiedText={bookingReference}
      />
    </SectionedCard>
  );
}

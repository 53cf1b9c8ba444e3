import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {formatRupiah} from '../../Services/currency';
import {groupCharacters, normalizeIdentifier} from '../../Services/text';
import {spacing} from '../../Theme';
import {SectionedCard} from '../Common/Card';
import {CopyButton} from '../Common/CopyButton';
import {LabeledValue} from '../Common/LabeledValue';
import {Row} from '../Common/Layout';
import {ListRow} from '../Common/ListRow';

const ACCOUNT_GROUP_SIZE = 4;

function CopyRow({label, value, copiedText}) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row gap="sm" isSpread isWrapping style={styles.row}>
      <LabeledValue
        style={styles.value}
        variant={isNarrowLayout ? 'subheading' : 'numericValue'}
        label={label}
        value={value}
      />
      <CopyButton label={label} text={copiedText} />
    </Row>
  );
}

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

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  value: {flexShrink: 1},
});

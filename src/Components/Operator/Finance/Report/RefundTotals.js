import {useTranslation} from 'react-i18next';
import {IconText} from '../../../Common/IconText';
import {MenuSection} from '../../../Common/MenuSection';
import {AmountRow} from './AmountRow';

/** The money of a SalesReport that is owed, was refunded or was charged back. */
export function RefundTotals({report}) {
  const {t} = useTranslation();
  return (
    <>
      <MenuSection title={t('finance.report.moneyOut')}>
        <AmountRow
          icon="progress-clock"
          tone="warning"
          label={t('finance.report.outstanding')}
          amountIdr={report.refundsOutstandingIdr}
        />
        <AmountRow
          icon="cash-refund"
          tone="success"
          label={t('finance.report.refunded')}
          amountIdr={report.refundedIdr}
        />
        <AmountRow
          icon="credit-card-refund-outline"
          tone="danger"
          label={t('finance.report.reversed')}
          amountIdr={report.reversedIdr}
        />
      </MenuSection>
      <IconText
        icon="information-outline"
        text={t('finance.report.outstandingHint')}
      />
    </>
  );
}

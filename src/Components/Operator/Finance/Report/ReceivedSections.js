import {useTranslation} from 'react-i18next';
import {formatInteger, formatRupiah} from '../../../../Services/currency';
import {PRODUCT_STYLES} from '../../../Cards/productStyles';
import {Card} from '../../../Common/Card';
import {LabeledValue} from '../../../Common/LabeledValue';
import {Row} from '../../../Common/Layout';
import {MenuSection} from '../../../Common/MenuSection';
import {StatusChip} from '../../../Common/StatusChip';
import {AmountRow} from './AmountRow';
import {SalesChart} from './SalesChart';

const METHOD_ICONS = {transfer: 'bank-outline', card: 'credit-card-outline'};

/** The money that a SalesReport received: in total, by day, by method and by product. */
export function ReceivedSections({report}) {
  const {t} = useTranslation();
  const {from, to, days, receivedIdr, paymentCount} = report;

  return (
    <>
      <Card>
        <Row isSpread isWrapping>
          <LabeledValue
            accessible
            role="group"
            aria-label={`${t('finance.report.received')}: ${formatRupiah(receivedIdr)}`}
            variant="numericValue"
            label={t('finance.report.received')}
            value={formatRupiah(receivedIdr)}
          />
          <StatusChip
            label={t('finance.report.paymentCount', {
              count: paymentCount,
              countText: formatInteger(paymentCount),
            })}
          />
        </Row>
        <SalesChart key={`${from}/${to}`} days={days} />
      </Card>
      <MenuSection title={t('finance.report.byMethod')}>
        {Object.entries(METHOD_ICONS).map(([method, icon]) => (
          <AmountRow
            key={method}
            icon={icon}
            label={t(`trip.methods.${method}`)}
            amountIdr={report.receivedByMethod[method]}
            totalIdr={receivedIdr}
          />
        ))}
      </MenuSection>
      <MenuSection title={t('finance.report.byProduct')}>
        {Object.entries(PRODUCT_STYLES).map(([type, productStyle]) => (
          <AmountRow
            key={type}
            {...productStyle}
            label={t(`trip.products.${type}`)}
            amountIdr={report.receivedByProduct[type]}
            totalIdr={receivedIdr}
          />
        ))}
      </MenuSection>
    </>
  );
}

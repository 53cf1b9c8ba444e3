import {i18n} from '../Localization/i18n';
import {formatRupiah} from './currency';

/** Returns the first passenger's name, or a placeholder after the account's data was erased. */
export const getTravellerName = ({passengers}) =>
  passengers[0]?.fullName ?? i18n.t('finance.erasedTraveller');

/** States the refund that an operator's action creates, or that it creates none. */
export const formatRefundEffect = refundIdr =>
  refundIdr > 0
    ? i18n.t('finance.refundOwed', {amount: formatRupiah(refundIdr)})
    : i18n.t('finance.noRefund');

const AMOUNT_UNITS = [
  {name: 'billion', size: 1e9},
  {name: 'million', size: 1e6},
  {name: 'thousand', size: 1e3},
];

/** Shortens a round amount for a chart axis: `500k` or `2M` in English, `2 jt` in Indonesian. */
export function formatAxisAmount(amountIdr) {
  const unit = AMOUNT_UNITS.find(({size}) => amountIdr >= size);
  return unit
    ? i18n.t(`finance.report.units.${unit.name}`, {
        value: amountIdr / unit.size,
      })
    : String(amountIdr);
}

import {i18n} from '../../Localization/i18n';
import {formatRupiah, parseRupiah} from '../../Services/currency';
import {AppText} from '../Common/AppText';
import {TextField} from './TextField';

const CURRENCY_SYMBOL = 'Rp';

/** Returns the react-hook-form `rules` of an AmountField. */
export const buildAmountRules = ({maxIdr, isOptional = false}) => ({
  validate(text) {
    if (isOptional && text.trim() === '') {
      return true;
    }
    const amountIdr = parseRupiah(text);
    if (amountIdr === null || (amountIdr === 0 && !isOptional)) {
      return i18n.t('validation.amount');
    }
    return (
      amountIdr <= maxIdr ||
      i18n.t('validation.maxAmount', {amount: formatRupiah(maxIdr)})
    );
  },
});

/** A rupiah amount, kept as typed. Read it with `parseRupiah`. */
export function AmountField(props) {
  return (
    <TextField
      inputMode="numeric"
      maxLength={24}
      leading={<AppText color="textSecondary">{CURRENCY_SYMBOL}</AppText>}
      {...props}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {parseRupiah} from '../../../Services/currency';
import {AmountField, buildAmountRules} from '../../Forms/AmountField';
import {FormField} from '../../Forms/FormField';

// The maximum of AmountIdr in the API.
const MAX_RECEIVED_IDR = 10_000_000_000;

/** A form's `amount`: the money that reached the bank account, as typed. */
export function ReceivedAmountField({control, hint, isOptional, minIdr = 0}) {
  const {t} = useTranslation();
  const amountRules = buildAmountRules({maxIdr: MAX_RECEIVED_IDR, isOptional});
  return (
    <FormField
      component={AmountField}
      control={control}
      name="amount"
      label={t('finance.form.receivedAmount')}
      hint={hint}
      rules={{
        validate: {
          format: amountRules.validate,
          minimum: text =>
            (parseRupiah(text) ?? 0) >= minIdr ||
            t('errors.received_amount_too_low'),
        },
      }}
    />
  );
}

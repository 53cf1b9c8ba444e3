import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../../Hooks/useAppConfig';
import {AmountField, buildAmountRules} from '../../Forms/AmountField';
import {FormField} from '../../Forms/FormField';

/** The `priceIdr` of a tour or shuttle fare. */
export function PriceField({control, label}) {
  const {t} = useTranslation();
  const {maxPriceIdr} = useAppConfig();
  return (
    <FormField
      component={AmountField}
      control={control}
      name="priceIdr"
      rules={buildAmountRules({maxIdr: maxPriceIdr})}
      label={label}
      hint={t('listings.hints.price')}
    />
  );
}

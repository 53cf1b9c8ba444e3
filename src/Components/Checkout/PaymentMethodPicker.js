import {useTranslation} from 'react-i18next';
import {AppText} from '../Common/AppText';
import {Column} from '../Common/Layout';
import {RadioCard} from '../Forms/RadioCard';

const METHOD_ICONS = {transfer: 'bank-outline', card: 'credit-card-outline'};

/** The choice between bank transfer and card. */
export function PaymentMethodPicker({value, isDisabled, onChange}) {
  const {t} = useTranslation();
  return (
    <Column role="radiogroup" gap="md">
      <AppText role="heading" variant="heading">
        {t('checkout.methodTitle')}
      </AppText>
      {Object.entries(METHOD_ICONS).map(([method, icon]) => (
        <RadioCard
          key={method}
          icon={icon}
          title={t(`checkout.methods.${method}.title`)}
          subtitle={t(`checkout.methods.${method}.subtitle`)}
          isSelected={method === value}
          disabled={isDisabled}
          onPress={() => onChange(method)}
        />
      ))}
    </Column>
  );
}

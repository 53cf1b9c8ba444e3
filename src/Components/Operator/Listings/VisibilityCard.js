import {useTranslation} from 'react-i18next';
import {SectionedCard} from '../../Common/Card';
import {SwitchRow} from '../../Forms/SwitchRow';

/** The switch that shows a listing to travellers or hides it. */
export function VisibilityCard({value, isBookable, onChange}) {
  const {t} = useTranslation();
  const hiddenText = t(
    isBookable ? 'listings.visibility.hidden' : 'listings.hidden',
  );
  return (
    <SectionedCard>
      <SwitchRow
        icon={value ? 'eye-outline' : 'eye-off-outline'}
        title={t('listings.visibility.title')}
        subtitle={!value && hiddenText}
        value={value}
        onChange={onChange}
      />
    </SectionedCard>
  );
}

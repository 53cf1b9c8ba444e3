import {useTranslation} from 'react-i18next';
import {buildTextRules} from '../../../Services/fieldValidation';
import {LISTING_LIMITS} from '../../../Services/listingForms';
import {buildTitleRules} from '../../../Services/listingValidation';
import {FormCard} from '../FormCard';
import {BilingualFields} from './BilingualFields';

/** The title and description of a tour or place, in both languages. `titleField` is `title` or `name`. */
export function DescriptionCard({control, titleField}) {
  const {t} = useTranslation();
  return (
    <FormCard
      title={t('listings.sections.description')}
      hint={t('listings.hints.languages')}>
      <BilingualFields
        control={control}
        name={titleField}
        rulesBySuffix={buildTitleRules(titleField)}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <BilingualFields
        multiline
        control={control}
        name="desc"
        rules={buildTextRules(LISTING_LIMITS.descriptionLength)}
      />
    </FormCard>
  );
}

import {useTranslation} from 'react-i18next';
import {FormField} from '../../Forms/FormField';

const LANGUAGE_SUFFIXES = ['Id', 'En'];

/**
 * The Indonesian and English fields of one text: `desc` edits `descId` and `descEn`.
 * Both follow `rules`, unless `rulesBySuffix` gives each its own.
 */
export function BilingualFields({name, rules, rulesBySuffix, ...props}) {
  const {t} = useTranslation();
  return LANGUAGE_SUFFIXES.map(suffix => (
    <FormField
      key={suffix}
      name={name + suffix}
      rules={rulesBySuffix?.[suffix] ?? rules}
      label={t(`listings.languageLabels.${suffix}`, {
        label: t(`listings.fields.${name}`),
      })}
      {...props}
    />
  ));
}

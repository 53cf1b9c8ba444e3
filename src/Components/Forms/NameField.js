import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {FormField} from './FormField';

/** A FormField for a person's name: required, limited in length, and never autocorrected. */
export function NameField(props) {
  const {t} = useTranslation();
  const {maxNameLength} = useAppConfig();
  return (
    <FormField
      rules={{
        validate: name => name.trim() !== '' || t('validation.name'),
        maxLength: {
          value: maxNameLength,
          message: t('validation.maxLength', {max: maxNameLength}),
        },
      }}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

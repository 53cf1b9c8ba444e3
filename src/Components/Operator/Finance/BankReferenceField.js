import {useTranslation} from 'react-i18next';
import {FormField} from '../../Forms/FormField';

const MAX_REFERENCE_LENGTH = 100;

/** A form's required `bankReference`: the bank's own number for a transfer. */
export function BankReferenceField({control}) {
  const {t} = useTranslation();
  return (
    <FormField
      control={control}
      name="bankReference"
      label={t('finance.form.bankReference')}
      hint={t('finance.form.bankReferenceHint')}
      rules={{
        validate: text =>
          text.trim() !== '' || t('finance.form.bankReferenceRequired'),
      }}
      maxLength={MAX_REFERENCE_LENGTH}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

import {useTranslation} from 'react-i18next';
import {buildTextRules} from '../../../Services/fieldValidation';
import {FormField} from '../../Forms/FormField';
import {TextField} from '../../Forms/TextField';
import {ChipSelector} from '../ChipSelector';

const MAX_REASON_LENGTH = 200;

function ReasonInput({suggestions, ...fieldProps}) {
  const {value, onChange} = fieldProps;
  return (
    <>
      <ChipSelector
        options={suggestions.map(text => ({value: text, label: text}))}
        value={value}
        onChange={onChange}
      />
      <TextField multiline {...fieldProps} />
    </>
  );
}

/** A form's required `reason`, which the traveller sees. Each of `suggestions` fills it in one tap. */
export function ReasonField({control, suggestions}) {
  const {t} = useTranslation();
  return (
    <FormField
      component={ReasonInput}
      control={control}
      name="reason"
      label={t('finance.form.reason')}
      suggestions={suggestions}
      rules={{
        validate: reason => reason.trim() !== '' || t('errors.reason_required'),
        ...buildTextRules(MAX_REASON_LENGTH),
      }}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {buildTextRules} from '../../../Services/listingValidation';
import {Chip} from '../../Common/Chip';
import {Row} from '../../Common/Layout';
import {FormField} from '../../Forms/FormField';
import {TextField} from '../../Forms/TextField';

const MAX_REASON_LENGTH = 200;

function ReasonInput({suggestions, ...fieldProps}) {
  const {value, onChange} = fieldProps;
  return (
    <>
      <Row isWrapping gap="sm" role="radiogroup">
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === value}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </Row>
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

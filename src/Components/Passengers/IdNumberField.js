import {useTranslation} from 'react-i18next';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {formatIdNumber} from '../../Services/passengerForm';
import {normalizeIdentifier} from '../../Services/text';
import {AppText} from '../Common/AppText';
import {TextField} from '../Forms/TextField';

/** A passport number, or a grouped NIK with a digit counter. No `maxLength` cuts a long paste. */
export function IdNumberField({idType, value, onChange, onBlur, ...props}) {
  const {t} = useTranslation();
  const {nikLength} = useAppConfig();
  const isNik = idType === 'nik';
  const digitCount = normalizeIdentifier(value).length;
  // A narrow field has no room for the counter beside a complete number.
  const isCounterHidden = useIsNarrowLayout() && digitCount === nikLength;

  // Regrouping after an edit in the middle would move the cursor, so that waits for blur.
  function handleChange(text) {
    const isAppended = text.startsWith(value);
    onChange(isNik && isAppended ? formatIdNumber(idType, text) : text);
  }

  function handleBlur() {
    onChange(formatIdNumber(idType, value));
    onBlur();
  }

  return (
    <TextField
      label={t('passengers.idNumber')}
      inputMode={isNik ? 'numeric' : 'text'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      value={value}
      onChange={handleChange}
      onBlur={handleBlur}
      trailing={
        isNik &&
        !isCounterHidden && (
          <AppText
            variant="caption"
            color={digitCount > nikLength ? 'danger' : 'textSecondary'}>
            {digitCount}/{nikLength}
          </AppText>
        )
      }
      {...props}
    />
  );
}

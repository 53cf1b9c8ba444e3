import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {formatCallingCode, PHONE_COUNTRIES} from '../../Services/phone';
import {colors, sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';
import {OptionSheet} from '../Sheets/OptionSheet';
import {TextField} from './TextField';

/** A mobile number with a country picker. Its value is a PhoneInput: see `buildPhoneInput`. */
export function PhoneField({value, onChange, ...props}) {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const callingCode = formatCallingCode(value.country);
  // A typed calling code overrides the picked country.
  const hasTypedCallingCode = /^\s*(\+|00)/.test(value.number);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <TextField
        inputMode="tel"
        autoComplete="tel"
        maxLength={30}
        value={value.number}
        onChange={number => onChange({...value, number})}
        leading={
          !hasTypedCallingCode && (
            <Touchable
              aria-label={`${t('pickers.country')}: ${callingCode}`}
              onPress={openPicker}
              style={styles.countryButton}>
              <AppText variant="bodyStrong">{callingCode}</AppText>
              <Icon name="chevron-down" color="textSecondary" />
            </Touchable>
          )
        }
        {...props}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t('pickers.country')}
          options={PHONE_COUNTRIES.map(country => ({
            value: country,
            label: `${t(`pickers.countries.${country}`)} (${formatCallingCode(country)})`,
          }))}
          value={value.country}
          onChange={country => onChange({...value, country})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: spacing.xs,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
});

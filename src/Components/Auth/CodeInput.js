import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {AppText} from '../Common/AppText';
import {getFieldBoxStyle} from '../Forms/FieldFrame';

export const CODE_LENGTH = 6;

/** Six boxes for the SMS code, which the keyboard can fill in. */
export function CodeInput({value, error, onChange}) {
  const {t} = useTranslation();
  return (
    <CodeField
      autoFocus
      aria-label={t('auth.codeLabel')}
      cellCount={CODE_LENGTH}
      // A pasted code can have spaces or the rest of the SMS around it.
      maxLength={200}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
      value={value}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
      }
      rootStyle={styles.cells}
      renderCell={({index, symbol, isFocused}) => (
        <View
          key={index}
          style={[getFieldBoxStyle({isFocused, error}), styles.cell]}>
          <AppText variant="numericValue">{symbol}</AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: {gap: 6},
  cell: {flex: 1, justifyContent: 'center', paddingHorizontal: 0},
});

import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, fonts, spacing} from '../../Theme';
import {MAX_FONT_SCALE} from '../Common/AppText';
import {FieldFrame, getFieldBoxStyle} from './FieldFrame';

/** A labelled text input. `onChange` receives the text; other props go to TextInput. */
export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={getFieldBoxStyle({isFocused, error})}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {minHeight: 96, verticalAlign: 'top'},
});

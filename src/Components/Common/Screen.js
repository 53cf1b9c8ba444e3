import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../Theme';
import {ScreenHeader} from './ScreenHeader';

/**
 * The frame of every screen: a header, the content, and a `footer` that stays above the keyboard.
 * Other props go to the default ScreenHeader; `header` replaces it.
 */
export function Screen({
  header,
  footer,
  backgroundColor = 'background',
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const footerPadding = Math.max(insets.bottom + spacing.xs, spacing.md);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer keeps only spacing.md above it.
      keyboardVerticalOffset={footer ? spacing.md - footerPadding : 0}
      style={[
        styles.fill,
        {
          backgroundColor: colors[backgroundColor],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, {paddingBottom: footerPadding}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

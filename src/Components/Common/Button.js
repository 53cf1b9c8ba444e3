import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'textOnDark', background: 'primary'},
  secondary: {foreground: 'primary', background: 'surface', border: 'primary'},
  tonal: {foreground: 'primary', background: 'primarySurface'},
  text: {foreground: 'primary'},
  danger: {foreground: 'textOnDark', background: 'danger'},
  dangerSecondary: {
    foreground: 'danger',
    background: 'surface',
    border: 'danger',
  },
  dangerText: {foreground: 'danger'},
};

/** A fully rounded button. While `isLoading` it shows a spinner and ignores presses. */
export function Button({
  title,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const enabledLook = VARIANTS[variant];
  const {foreground, background, border} = isDisabled
    ? {
        foreground: 'textSecondary',
        background: enabledLook.background && 'surfaceMuted',
      }
    : enabledLook;
  return (
    <Touchable
      // Without a label, Android replaces the title with "busy" and keeps that after loading.
      aria-label={title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        border && styles.outlined,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: {minHeight: sizes.touchTarget},
  outlined: {borderWidth: 1.5},
  title: {flexShrink: 1},
});

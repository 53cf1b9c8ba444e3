import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../Theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  onDark: {foreground: 'textOnDark', background: 'surfaceOnDark'},
  surface: {foreground: 'primaryDark', background: 'surface'},
  tonal: {foreground: 'primary', background: 'primarySurface'},
  accent: {foreground: 'primaryDark', background: 'accent'},
  plain: {foreground: 'textSecondary'},
};

/** A round button with an icon. `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  variant = 'onDark',
  isDisabled,
  style,
  ...props
}) {
  const {foreground, background} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
  },
  disabled: {opacity: 0.4},
});

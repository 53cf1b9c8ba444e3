import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column} from './Layout';
import {Touchable} from './Touchable';

/** A tinted notice with an icon, a bold title, a message, or both. `children` go under the text. */
export function Banner({
  tone = 'primary',
  icon = 'information-outline',
  title,
  message,
  trailing,
  onPress,
  children,
  style,
  ...props
}) {
  const {foreground, background} = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.banner, {backgroundColor: colors[background]}, style]}
      {...props}>
      <Icon name={icon} size={24} color={foreground} />
      <Column isFlexible>
        {Boolean(title) && (
          <AppText variant="captionStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
        {children}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.banner,
  },
});

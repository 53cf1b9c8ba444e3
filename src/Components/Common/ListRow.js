import {StyleSheet, View} from 'react-native';
import {spacing} from '../../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Column} from './Layout';
import {Touchable} from './Touchable';

/** An icon, a title and a subtitle. A pressable row ends in a chevron unless it has `trailing`. */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" size={22} color="textSecondary" />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

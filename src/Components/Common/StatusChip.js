import {StyleSheet} from 'react-native';
import {colors, radii, spacing, tones} from '../../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

/** A small pill that states a status or a count. `tone` is a key of `tones`. */
export function StatusChip({label, icon, tone = 'primary'}) {
  const {foreground, background} = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: {flexShrink: 1},
});

import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';

/** A checkbox and its label, as one touch target. */
export function Checkbox({label, value, onChange}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'primary' : 'textSecondary'}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: {flex: 1},
});

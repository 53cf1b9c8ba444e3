import {StyleSheet, View} from 'react-native';
import {spacing} from '../../Theme';

/** Children side by side, centred vertically. `gap` is a key of `spacing`. */
export function Row({gap = 'md', isSpread, isWrapping, style, ...props}) {
  return (
    <View
      style={[
        styles.row,
        {gap: spacing[gap]},
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

/** Children one under another. With `isFlexible` it takes the free width of a Row. */
export function Column({gap, isFlexible, style, ...props}) {
  return (
    <View
      style={[{gap: spacing[gap]}, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
  flexible: {flex: 1},
});

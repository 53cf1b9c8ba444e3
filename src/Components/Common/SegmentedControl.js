import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../Theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** Two or three choices in one pill. `options` is a list of `{value, label}`. */
export function SegmentedControl({options, value, onChange, style}) {
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              // A flattened view loses its borderRadius on Android when it gains a background.
              collapsable={false}
              style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primaryDark' : 'textSecondary'}
                align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sheet,
  },
  selectedPill: {backgroundColor: colors.surface, boxShadow: shadows.raised},
});

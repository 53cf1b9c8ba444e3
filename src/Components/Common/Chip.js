import {ScrollView, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../Theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A pill that selects one of several choices. */
export function Chip({label, isSelected, style, ...props}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}>
      <AppText
        variant="captionStrong"
        color={isSelected ? 'textOnDark' : 'textSecondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row that scrolls sideways past the 16 dp margin of its screen or card. */
export function ScrollRow(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  scrollerContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});

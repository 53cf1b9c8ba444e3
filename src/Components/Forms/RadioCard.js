import {StyleSheet} from 'react-native';
import {colors, radii} from '../../Theme';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';

/** A ListRow that ends in a radio button. */
export function RadioRow({isSelected, ...props}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      {...props}
    />
  );
}

/** A RadioRow in a card of its own, outlined while it is selected. */
export function RadioCard(props) {
  return (
    <RadioRow
      style={[styles.card, props.isSelected && styles.selectedCard]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    paddingHorizontal: 15,
    paddingVertical: 11,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceSelected,
  },
});

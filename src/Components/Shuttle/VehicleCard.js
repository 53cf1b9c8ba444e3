import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatRupiah} from '../../Services/currency';
import {colors, radii, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';
import {VEHICLE_ICONS} from './vehicleIcons';

/** One vehicle with its seats and price. One that `isTooSmall` says so and cannot be chosen. */
export function VehicleCard({fare, isSelected, isTooSmall, onPress}) {
  const {t} = useTranslation();
  const textColor = isTooSmall ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isTooSmall}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selected,
        isTooSmall && styles.disabled,
      ]}>
      <Icon
        name={VEHICLE_ICONS[fare.vehicle]}
        size={30}
        color={isTooSmall ? 'textSecondary' : 'primary'}
      />
      <AppText variant="bodyStrong" color={textColor}>
        {t(`trip.vehicles.${fare.vehicle}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('shuttle.seats', {count: fare.seats})}
      </AppText>
      <AppText variant="captionStrong" color={textColor}>
        {isTooSmall ? t('shuttle.tooSmall') : formatRupiah(fare.priceIdr)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '30%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: spacing.xs - 1,
    paddingVertical: 9,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceSelected,
  },
  disabled: {backgroundColor: colors.surfaceMuted},
});

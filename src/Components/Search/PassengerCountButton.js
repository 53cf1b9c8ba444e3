import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppConfig} from '../../Hooks/useAppConfig';
import {useIsNarrowLayout} from '../../Hooks/useIsNarrowLayout';
import {colors, radii, sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';
import {Stepper} from '../Forms/Stepper';
import {BottomSheet} from '../Sheets/BottomSheet';

/** The passenger count in the header. It opens a sheet that changes it. */
export function PassengerCountButton({value, isDisabled, onChange}) {
  const {t} = useTranslation();
  const {maxPassengerCount} = useAppConfig();
  const isNarrow = useIsNarrowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('trip.passengerCount', {count: value});
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <Icon name="account-multiple" size={18} color="textOnDark" />
        <AppText variant="captionStrong" color="textOnDark">
          {isNarrow ? value : label}
        </AppText>
        {!isDisabled && (
          <Icon name="chevron-down" size={18} color="textOnDark" />
        )}
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={t('search.passengerSheetTitle')}
          onClose={closeSheet}
          footer={<Button title={t('common.done')} onPress={closeSheet} />}>
          <Stepper
            label={t('search.passengers')}
            hint={t('search.passengerLimit', {max: maxPassengerCount})}
            value={value}
            max={maxPassengerCount}
            onChange={onChange}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceOnDark,
  },
});

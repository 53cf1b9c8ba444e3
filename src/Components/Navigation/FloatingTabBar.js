import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, sizes, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {Touchable} from '../Common/Touchable';

const TAB_ICONS = {
  Home: 'home-variant',
  Bookings: 'ticket-confirmation',
  Explore: 'compass',
  Account: 'account-circle',
};

/** The four tabs, in a pill that floats above the content. */
export function FloatingTabBar({tabNames, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, {bottom: Math.max(insets.bottom, spacing.md)}]}>
      {tabNames.map((name, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <AppText
              variant={isSelected ? 'label' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedTab: {backgroundColor: colors.primarySurface},
  label: {fontSize: 12, lineHeight: 16},
});

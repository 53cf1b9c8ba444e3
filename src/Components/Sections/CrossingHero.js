import {ImageBackground, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import crossingImage from '../../Assets/Images/crossing.jpg';
import {colors, spacing} from '../../Theme';

const HERO_HEIGHT = 246;
const CARD_OVERLAP = 26;

/**
 * The ferry artwork at the top of a ScrollContent. The card that follows it overlaps its edge.
 * With `isCollapsed` it hides the artwork and is only as tall as its children.
 */
export function CrossingHero({isCollapsed, children}) {
  const insets = useSafeAreaInsets();
  return (
    <ImageBackground
      source={crossingImage}
      imageStyle={isCollapsed && styles.hiddenImage}
      style={[
        styles.hero,
        isCollapsed ? styles.collapsedHero : {height: HERO_HEIGHT + insets.top},
      ]}>
      {children}
    </ImageBackground>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -(CARD_OVERLAP + spacing.md),
    backgroundColor: colors.primaryDark,
  },
  collapsedHero: {paddingBottom: CARD_OVERLAP + spacing.sm},
  hiddenImage: {opacity: 0},
});

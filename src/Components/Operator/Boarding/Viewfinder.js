import {StyleSheet, View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {colors, radii, spacing} from '../../../Theme';
import {AppText} from '../../Common/AppText';
import {Column} from '../../Common/Layout';

const FRAME_SIZE = 232;
const CORNERS_PATH =
  'M1 19V9a8 8 0 0 1 8-8h10M81 1h10a8 8 0 0 1 8 8v10M99 81v10a8 8 0 0 1-8 8H81M19 99H9a8 8 0 0 1-8-8V81';

/** Four gold corners over the camera image, and a `hint`. The frame shrinks under a tall result. */
export function Viewfinder({hint}) {
  return (
    <Column isFlexible gap="md" style={styles.viewfinder}>
      <View style={styles.spacer} />
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accentLight}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText color="textOnDark" align="center">
          {hint}
        </AppText>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  // Not centred: the frame must hold still while the panel under it changes height.
  spacer: {flexShrink: 20, height: 56},
  frame: {flexShrink: 1, width: FRAME_SIZE, height: FRAME_SIZE},
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.banner,
    backgroundColor: colors.scrim,
  },
});

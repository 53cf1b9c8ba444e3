import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {getLocalizedField} from '../../Localization/i18n';
import {colors, radii, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {ScrollRow} from '../Common/Chip';
import {RemoteImage} from '../Common/RemoteImage';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {Touchable} from '../Common/Touchable';

const MAX_TILE_COUNT = 6;
const SKELETON_TILE_COUNT = 3;

// Keeps the white name readable on any photo.
function CaptionGradient() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primaryDark} stopOpacity={0} />
            <Stop
              offset="0.45"
              stopColor={colors.primaryDark}
              stopOpacity={0.72}
            />
            <Stop
              offset="1"
              stopColor={colors.primaryDark}
              stopOpacity={0.92}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function PlaceTile({place, onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <RemoteImage uri={place.thumbnails[0]} style={StyleSheet.absoluteFill} />
      <View style={styles.caption}>
        <CaptionGradient />
        <AppText
          variant="bodyStrong"
          color="textOnDark"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}>
          {getLocalizedField(place, 'name')}
        </AppText>
        <AppText variant="caption" color="primaryLight" numberOfLines={1}>
          {place.area}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The first few `places` as photo tiles, in a row that scrolls sideways. */
export function PlaceCarousel({places, onOpenPlace}) {
  return (
    <ScrollRow>
      {places.slice(0, MAX_TILE_COUNT).map(place => (
        <PlaceTile
          key={place.id}
          place={place}
          onPress={() => onOpenPlace(place)}
        />
      ))}
    </ScrollRow>
  );
}

export function PlaceCarouselSkeleton() {
  return (
    <Skeleton>
      <ScrollRow scrollEnabled={false}>
        {Array.from({length: SKELETON_TILE_COUNT}, (_, index) => (
          <SkeletonBlock key={index} style={styles.tile} />
        ))}
      </ScrollRow>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 150,
    height: 184,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  caption: {paddingHorizontal: spacing.md, paddingTop: 32, paddingBottom: 10},
});

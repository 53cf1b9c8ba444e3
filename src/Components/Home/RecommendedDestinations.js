import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {getLocalizedField} from '../../Localization/i18n';
import {filterPlacesByKind} from '../../Services/places';
import {colors, radii, spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {ScrollRow} from '../Common/Chip';
import {Column, Row} from '../Common/Layout';
import {RemoteImage} from '../Common/RemoteImage';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {Touchable} from '../Common/Touchable';
import {SectionError} from './SectionError';

const MAX_DESTINATION_COUNT = 6;
const SKELETON_TILE_COUNT = 3;

// Keeps the white name readable on any photo.
function CaptionGradient() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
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
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function DestinationTile({place, onPress}) {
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

/** The first destinations of the guide, in a row that scrolls sideways. `places` is a Resource. */
export function RecommendedDestinations({places, onOpenPlace, onSeeAll}) {
  const {t} = useTranslation();
  const destinations =
    places.data && filterPlacesByKind(places.data.items, 'destination');

  if (!destinations && places.error) {
    return (
      <SectionError title={t('home.recommendedError')} resource={places} />
    );
  }
  if (destinations?.length === 0) {
    return null;
  }
  return (
    <Column style={styles.section}>
      <Row gap="none">
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {t('home.recommended')}
          </AppText>
        </Column>
        <Button
          isCompact
          variant="text"
          title={t('home.seeAll')}
          onPress={onSeeAll}
          style={styles.seeAll}
        />
      </Row>
      {destinations ? (
        <ScrollRow>
          {destinations.slice(0, MAX_DESTINATION_COUNT).map(place => (
            <DestinationTile
              key={place.id}
              place={place}
              onPress={() => onOpenPlace(place)}
            />
          ))}
        </ScrollRow>
      ) : (
        <Skeleton>
          <ScrollRow scrollEnabled={false}>
            {Array.from({length: SKELETON_TILE_COUNT}, (_, index) => (
              <SkeletonBlock key={index} style={styles.tile} />
            ))}
          </ScrollRow>
        </Skeleton>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: -spacing.xs},
  seeAll: {marginRight: -spacing.lg},
  tile: {
    width: 150,
    height: 184,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  caption: {paddingHorizontal: spacing.md, paddingTop: 32, paddingBottom: 10},
});

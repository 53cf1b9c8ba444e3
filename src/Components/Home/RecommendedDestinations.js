import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {filterPlacesByKind} from '../../Services/places';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Column, Row} from '../Common/Layout';
import {PlaceCarousel, PlaceCarouselSkeleton} from '../Sections/PlaceCarousel';
import {SectionError} from './SectionError';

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
        <PlaceCarousel places={destinations} onOpenPlace={onOpenPlace} />
      ) : (
        <PlaceCarouselSkeleton />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: -spacing.xs},
  seeAll: {marginRight: -spacing.lg},
});

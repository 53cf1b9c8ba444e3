import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useResource} from '../../Hooks/useResource';
import {listPlaces} from '../../Services/Api/placesApi';
import {filterPlacesByKind} from '../../Services/places';
import {spacing} from '../../Theme';
import {AppText} from '../Common/AppText';
import {Column} from '../Common/Layout';
import {PlaceCarousel} from '../Sections/PlaceCarousel';

/** The other places of the same kind, from the cached guide. Nothing when there are none. */
export function RelatedPlaces({place, onOpenPlace}) {
  const {t} = useTranslation();
  const {data} = useResource(listPlaces, undefined, {skip: true});
  const relatedPlaces = filterPlacesByKind(
    data?.items ?? [],
    place.kind,
  ).filter(({id}) => id !== place.id);
  if (relatedPlaces.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.section}>
      <AppText role="heading" variant="heading">
        {t(`explore.related.${place.kind}`)}
      </AppText>
      <PlaceCarousel places={relatedPlaces} onOpenPlace={onOpenPlace} />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.sm},
});

import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ListingCard,
  ListingListSkeleton,
} from '../../Components/Cards/ListingCard';
import {IconButton} from '../../Components/Common/IconButton';
import {ResourceList} from '../../Components/Common/ResourceList';
import {Screen} from '../../Components/Common/Screen';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {StateMessage} from '../../Components/Common/StateMessage';
import {SearchField} from '../../Components/Forms/SearchField';
import {useResource} from '../../Hooks/useResource';
import {getLocalizedField} from '../../Localization/i18n';
import {listPlaces} from '../../Services/Api/placesApi';
import {
  filterPlacesByKind,
  PLACE_KINDS,
  searchPlaces,
} from '../../Services/places';
import {spacing} from '../../Theme';

/**
 * The island guide by kind, and a search over every kind that runs on the phone.
 * Route params: `{kind}` selects a segment.
 */
export function ExploreScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const [kind, setKind] = useState('destination');
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const places = useResource(listPlaces);
  const isSearching = query !== null;
  const allPlaces = places.data?.items ?? [];

  useEffect(() => {
    if (params?.kind) {
      setKind(params.kind);
      setQuery(null);
    }
  }, [params]);

  const emptyMessage = query ? (
    <StateMessage
      illustration="noTrips"
      title={t('explore.noResults.title', {query: query.trim()})}
      message={t('explore.noResults.message')}
      actionTitle={t('explore.noResults.action')}
      onAction={() => setQuery('')}
    />
  ) : (
    <StateMessage
      illustration="noTrips"
      title={t(`explore.empty.${kind}`)}
      message={t('explore.empty.message')}
      actionTitle={t('explore.empty.action')}
      onAction={places.refetch}
    />
  );

  return (
    <Screen
      title={t('explore.title')}
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={t(isSearching ? 'explore.closeSearch' : 'explore.search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }>
      <View style={styles.filter}>
        {isSearching ? (
          <SearchField
            autoFocus
            placeholder={t('explore.searchPlaceholder')}
            value={query}
            onChange={setQuery}
          />
        ) : (
          <SegmentedControl
            options={PLACE_KINDS.map(value => ({
              value,
              label: t(`explore.kinds.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        )}
      </View>
      <ResourceList
        // A new key starts each list at its top.
        key={isSearching ? 'search' : kind}
        resource={places}
        items={
          isSearching
            ? searchPlaces(allPlaces, query)
            : filterPlacesByKind(allPlaces, kind)
        }
        initialNumToRender={4}
        // The default of 21 screens downloads about 30 thumbnails before the first scroll.
        windowSize={5}
        skeleton={<ListingListSkeleton />}
        empty={emptyMessage}
        renderItem={place => (
          <ListingCard
            thumbnailUrl={place.thumbnails[0]}
            title={getLocalizedField(place, 'name')}
            detail={place.area}
            detailIcon="map-marker-outline"
            description={getLocalizedField(place, 'desc')}
            onPress={() => navigation.navigate('PlaceDetail', {place})}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});

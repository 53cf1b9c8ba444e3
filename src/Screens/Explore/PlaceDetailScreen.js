import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform, StyleSheet} from 'react-native';
import {AppText} from '../../Components/Common/AppText';
import {Banner} from '../../Components/Common/Banner';
import {Button} from '../../Components/Common/Button';
import {CopyButton} from '../../Components/Common/CopyButton';
import {IconText} from '../../Components/Common/IconText';
import {Column} from '../../Components/Common/Layout';
import {Screen} from '../../Components/Common/Screen';
import {ScrollContent} from '../../Components/Common/ScrollContent';
import {StatusBarBackdrop} from '../../Components/Common/StatusBarBackdrop';
import {PlaceInfoCard} from '../../Components/Explore/PlaceInfoCard';
import {RelatedPlaces} from '../../Components/Explore/RelatedPlaces';
import {IslandMap} from '../../Components/Sections/IslandMap';
import {PhotoHeader} from '../../Components/Sections/PhotoHeader';
import {getLocalizedField} from '../../Localization/i18n';
import {buildMapUrl, hasCoordinates} from '../../Services/places';

/** A destination, dish or hotel. Route params: `{place}`. */
export function PlaceDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const [hasMapAppFailed, setHasMapAppFailed] = useState(false);
  const {place} = route.params;
  const name = getLocalizedField(place, 'name');
  const description = getLocalizedField(place, 'desc');
  const coordinates = `${place.lat}, ${place.lng}`;

  async function handleOpenMaps() {
    setHasMapAppFailed(false);
    try {
      await Linking.openURL(buildMapUrl({...place, name}, Platform.OS));
    } catch {
      setHasMapAppFailed(true);
    }
  }

  return (
    <Screen
      header={<StatusBarBackdrop isTranslucent />}
      footer={
        hasCoordinates(place) && (
          <>
            {hasMapAppFailed && (
              <Banner
                role="alert"
                aria-live="assertive"
                tone="warning"
                icon="map-marker-alert-outline"
                message={t('explore.noMapApp', {coordinates})}
                trailing={
                  <CopyButton
                    label={t('explore.coordinates')}
                    text={coordinates}
                  />
                }
              />
            )}
            <Button
              icon="map-outline"
              title={t('explore.openInMaps')}
              onPress={handleOpenMaps}
            />
          </>
        )
      }>
      <ScrollContent>
        <PhotoHeader listing={place} title={name} onBack={navigation.goBack} />
        <Column>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <IconText
            icon="map-marker-outline"
            text={place.area}
            style={styles.area}
          />
        </Column>
        {Boolean(description) && <AppText>{description}</AppText>}
        <PlaceInfoCard place={place} />
        {hasCoordinates(place) && <IslandMap coordinates={place} name={name} />}
        <RelatedPlaces
          place={place}
          onOpenPlace={relatedPlace =>
            navigation.replace('PlaceDetail', {place: relatedPlace})
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {gap: 2},
});

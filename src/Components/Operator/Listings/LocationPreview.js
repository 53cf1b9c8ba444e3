import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseCoordinate} from '../../../Services/coordinates';
import {formatInteger} from '../../../Services/currency';
import {
  calculateDistanceKm,
  FERRY_PORT,
  isWithinIslandBounds,
} from '../../../Services/islandMap';
import {hasCoordinates} from '../../../Services/places';
import {Banner} from '../../Common/Banner';
import {IslandMap} from '../../Sections/IslandMap';

/** The place form's coordinates on the island map, or a warning when they are far from Bawean. */
export function LocationPreview({control}) {
  const {t} = useTranslation();
  const [lat, lng, area] = useWatch({control, name: ['lat', 'lng', 'area']});
  const coordinates = {lat: parseCoordinate(lat), lng: parseCoordinate(lng)};
  if (!hasCoordinates(coordinates)) {
    return null;
  }
  if (isWithinIslandBounds(coordinates)) {
    return <IslandMap coordinates={coordinates} name={area} />;
  }
  const distanceKm = Math.round(calculateDistanceKm(coordinates, FERRY_PORT));
  return (
    <Banner
      aria-live="polite"
      tone="warning"
      icon="map-marker-alert-outline"
      title={t('listings.farFromIsland.title', {
        distance: formatInteger(distanceKm),
      })}
      message={t('listings.farFromIsland.message')}
    />
  );
}

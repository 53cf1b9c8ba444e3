import islandOutline from '../Assets/islandOutline.json';

/** @typedef {{lat: number, lng: number}} Coordinates */

export const MAP_WIDTH = 358;
export const MAP_HEIGHT = 216;
export const FERRY_PORT = {lat: -5.8514, lng: 112.6432};

const MAP_CENTER = {lat: -5.788, lng: 112.667};
const MAP_UNITS_PER_DEGREE = 1_000;
// Bawean with its islets and reefs.
const ISLAND_BOUNDS = {south: -5.89, north: -5.71, west: 112.52, east: 112.82};
const EARTH_RADIUS_KM = 6_371;

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/**
 * Projects to map units. At 6° south, a degree of longitude is within 1% of a degree of latitude.
 * @param {Coordinates} coordinates
 */
export const projectCoordinates = ({lat, lng}) => ({
  x: MAP_WIDTH / 2 + (lng - MAP_CENTER.lng) * MAP_UNITS_PER_DEGREE,
  y: MAP_HEIGHT / 2 - (lat - MAP_CENTER.lat) * MAP_UNITS_PER_DEGREE,
});

/** @param {Coordinates} coordinates */
export function isWithinIslandBounds({lat, lng}) {
  const {south, north, west, east} = ISLAND_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function buildPolygonPath({geometry}) {
  const points = geometry.coordinates[0]
    .map(([lng, lat]) => projectCoordinates({lat, lng}))
    .map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${points.join('L')}Z`;
}

/** The coastline and islets as SVG path data. */
export const ISLAND_PATH = islandOutline.features
  .map(buildPolygonPath)
  .join('');

/**
 * Returns the great-circle distance by the haversine formula.
 * @param {Coordinates} origin
 * @param {Coordinates} destination
 */
export function calculateDistanceKm(origin, destination) {
  const latDelta = convertToRadians(destination.lat - origin.lat);
  const lngDelta = convertToRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

import {matchesSearch} from './text';

/** @typedef {import('./Api/baseApi').Schemas['Place']} Place */

/** @param {Place[]} places */
export const filterPlacesByKind = (places, kind) =>
  places.filter(place => place.kind === kind);

/**
 * Searches names, areas and descriptions in both languages. Matches by name come first.
 * @param {Place[]} places
 */
export function searchPlaces(places, query) {
  const nameMatches = places.filter(({nameId, nameEn}) =>
    matchesSearch(query, [nameId, nameEn]),
  );
  const allMatches = places.filter(({nameId, nameEn, area, descId, descEn}) =>
    matchesSearch(query, [nameId, nameEn, area, descId, descEn]),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}

/** @param {Place} place */
export const hasCoordinates = ({lat, lng}) => lat !== null && lng !== null;

/**
 * Returns the link that shows a labelled pin in the phone's map app.
 * @param {'android' | 'ios'} platform
 */
export function buildMapUrl({lat, lng, name}, platform) {
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URI.
  const label = encodeURIComponent(name)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

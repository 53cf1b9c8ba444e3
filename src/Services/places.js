import {i18n} from '../Localization/i18n';
import {formatRupiah, parseRupiah} from './currency';
import {matchesSearch} from './text';

/** @typedef {import('./Api/baseApi').Schemas['Place']} Place */

export const PLACE_KINDS = ['destination', 'culinary', 'hotel'];

/** @param {Place[]} places */
export const filterPlacesByKind = (places, kind) =>
  places.filter(place => place.kind === kind);

/**
 * Searches names, areas and descriptions in both languages, and the label of each kind.
 * Matches by name come first.
 * @param {Place[]} places
 */
export function searchPlaces(places, query) {
  const kindLabels = Object.fromEntries(
    PLACE_KINDS.map(kind => [kind, i18n.t(`explore.kinds.${kind}`)]),
  );
  const allMatches = places.filter(place =>
    matchesSearch(query, [
      place.nameId,
      place.nameEn,
      place.area,
      place.descId,
      place.descEn,
      kindLabels[place.kind],
    ]),
  );
  const nameMatches = allMatches.filter(({nameId, nameEn}) =>
    matchesSearch(query, [nameId, nameEn]),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}

/** Formats a `priceHint` that is one amount for the current language. Other text stays as typed. */
export function formatPriceHint(priceHint) {
  const amountIdr = parseRupiah(priceHint);
  return amountIdr === null ? priceHint : formatRupiah(amountIdr);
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

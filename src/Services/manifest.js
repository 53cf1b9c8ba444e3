import {i18n} from '../Localization/i18n';
import {groupCharacters, matchesSearch, normalizeIdentifier} from './text';

/** @typedef {import('./Api/baseApi').Schemas['ManifestEntry']} ManifestEntry */

function matchesEntry(query, {fullName, idNumber, bookingReference}) {
  const identifier = normalizeIdentifier(query);
  return (
    idNumber.includes(identifier) ||
    normalizeIdentifier(bookingReference).includes(identifier) ||
    matchesSearch(query, [fullName])
  );
}

/**
 * Keeps the entries whose name, ID number or booking reference matches `query`.
 * @param {ManifestEntry[]} entries
 * @param {{query: string, bookingStatus: string}} filter `bookingStatus` can be `all`.
 */
export const filterManifest = (entries, {query, bookingStatus}) =>
  entries.filter(
    entry =>
      ['all', entry.bookingStatus].includes(bookingStatus) &&
      matchesEntry(query, entry),
  );

/** `NIK 3525 1712 0590 0003` or `Passport A1234567` */
export const formatFullId = ({idType, idNumber}) =>
  `${i18n.t(`trip.idTypes.${idType}`)} ${idType === 'nik' ? groupCharacters(idNumber, 4) : idNumber}`;

/**
 * Counts the passengers who hold a ticket, and those of them who are checked in.
 * @param {ManifestEntry[]} entries
 */
export function countManifestPax(entries) {
  const countStatus = status =>
    entries.filter(({bookingStatus}) => bookingStatus === status).length;
  const checkedInPax = countStatus('used');
  return {checkedInPax, ticketedPax: checkedInPax + countStatus('confirmed')};
}

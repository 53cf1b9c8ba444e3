import {parsePhone} from '../../lib/phone.js';
import {requireLine} from '../../lib/text.js';
import {normalizeBase32} from '../tickets/ticketCode.js';
import {
  selectIdsByName,
  selectIdsByPhone,
  selectIdsByReference,
} from './bookingSearchRepository.js';
import {getBookings} from './bookingService.js';

const MAX_RESULT_COUNT = 30;
// normalizeBase32 turns the prefix LB into 1B.
const REFERENCE_PATTERN = /^(?:1B)?(\w{6})$/;

async function selectMatches(db, text) {
  const phone = parsePhone(text);
  if (phone) {
    return selectIdsByPhone(db, phone, MAX_RESULT_COUNT);
  }
  const [, referenceSuffix] =
    REFERENCE_PATTERN.exec(normalizeBase32(text)) ?? [];
  const referenceMatches = referenceSuffix
    ? await selectIdsByReference(db, `LB-${referenceSuffix}`)
    : [];
  return [
    ...referenceMatches,
    ...(await selectIdsByName(db, text, MAX_RESULT_COUNT)),
  ];
}

/**
 * Finds the newest bookings that match what an operator typed.
 * @param {string} query A booking reference, a whole phone number, or words or word prefixes of
 *   a passenger's name.
 */
export async function searchBookings(context, query) {
  const matches = await selectMatches(context.db, requireLine(query, 'query'));
  const bookingIds = [...new Set(matches.map(({id}) => id))];
  return getBookings(context, bookingIds.slice(0, MAX_RESULT_COUNT));
}

import {i18n} from '../Localization/i18n';
import {formatTime} from './dateTime';
import {joinDetails, normalizeIdentifier} from './text';
import {formatTripTitle, getRouteEndpoints} from './tripText';
import {formatVoyageTitle} from './voyages';

/**
 * The answer to one scan: a `result`, or the `error` that kept the server from giving one.
 * @typedef {object} CheckInOutcome
 * @property {string} [result] `checked_in`, or the problem code of a refusal.
 * @property {import('./Api/baseApi').Schemas['Ticket']} [ticket] Absent for `ticket_not_found`.
 * @property {import('./Api/httpClient').ApiError} [error]
 */

/** How soon a screen shows the check-ins that were made on other operators' phones. */
export const BOARDING_REFRESH_INTERVAL_MS = 30_000;

const TICKET_CODE_LENGTH = 10;
const BOOKING_REFERENCE_PATTERN = /^LB[A-Z0-9]{6}$/;
const REFUSAL_CODES = [
  'ticket_not_found',
  'booking_cancelled',
  'already_checked_in',
  'not_valid_today',
  'voyage_mismatch',
];

/**
 * Separates a refused ticket from a failed request; the API client reports both as errors.
 * @returns {CheckInOutcome}
 */
export function parseCheckInReply({data, error}) {
  if (!error) {
    return {result: 'checked_in', ticket: data};
  }
  return REFUSAL_CODES.includes(error.code)
    ? {result: error.code, ticket: error.params.ticket}
    : {error};
}

/** Returns true for text with the length of a ticket code, otherwise the message for its field. */
export function validateTicketCode(text) {
  const code = normalizeIdentifier(text);
  if (BOOKING_REFERENCE_PATTERN.test(code)) {
    return i18n.t('checkIn.code.isReference');
  }
  return (
    code.length === TICKET_CODE_LENGTH ||
    i18n.t('checkIn.code.wrongLength', {length: TICKET_CODE_LENGTH})
  );
}

/** `Executive · 09:00 Gresik to Bawean`, `Car · 12:45 Bawean port to Tambak` or `Tour · <title>` */
export function formatTicketedTrip(booking) {
  const {type, trip, startAt} = booking;
  if (type === 'tour') {
    return joinDetails(i18n.t('trip.products.tour'), formatTripTitle(booking));
  }
  if (type === 'shuttle') {
    return joinDetails(
      i18n.t(`trip.vehicles.${trip.vehicle}`),
      `${formatTime(startAt)} ${formatTripTitle(booking)}`,
    );
  }
  return joinDetails(
    i18n.t(`trip.classes.${trip.class}`),
    formatVoyageTitle(trip),
  );
}

/** `09:00 to Bawean · 114 of 268` */
export const formatVoyageCount = voyage =>
  i18n.t('checkIn.voyageCount', {
    voyage: voyage.isDepartureTimeUnknown
      ? voyage.vesselOrFlightNo
      : formatTime(voyage.departAt),
    destination: getRouteEndpoints(voyage).destination,
    checkedInPax: voyage.checkedInPax,
    ticketedPax: voyage.ticketedPax,
  });

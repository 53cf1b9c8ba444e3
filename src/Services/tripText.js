/**
 * Describes trips in the current language. The functions that take a `booking` read only
 * `type`, `trip`, `pax`, `startAt` and `shuttleDirection`, so they also take a checkout draft.
 */
import {getLocalizedField, i18n} from '../Localization/i18n';
import {formatShortDate, formatTimestamp} from './dateTime';
import {joinDetails} from './text';

const ISLAND_NAME = 'Bawean';

/** Returns `{origin, destination}` for a direction and the name of its mainland end. */
export function orderEndpoints(direction, mainlandName) {
  return direction === 'to_island'
    ? {origin: mainlandName, destination: ISLAND_NAME}
    : {origin: ISLAND_NAME, destination: mainlandName};
}

/** Returns `{origin, destination}` for a departure, voyage or trip. */
export const getRouteEndpoints = ({direction, mainlandTerminal}) =>
  orderEndpoints(direction, i18n.t(`trip.terminals.${mainlandTerminal}`));

/** `Gresik to Bawean` */
export const formatRoute = departure =>
  i18n.t('trip.route', getRouteEndpoints(departure));

/** `Gresik to Bawean`, `Bawean port to Tambak` or the tour's title. */
export function formatTripTitle({type, trip, shuttleDirection}) {
  if (type === 'tour') {
    return getLocalizedField(trip, 'title');
  }
  if (type === 'shuttle') {
    const port = i18n.t(`trip.ports.${trip.port}`);
    const [origin, destination] =
      shuttleDirection === 'pickup_from_port'
        ? [port, trip.zone]
        : [trip.zone, port];
    return i18n.t('trip.route', {origin, destination});
  }
  return formatRoute(trip);
}

/** `Sun 10 Jan · 09:00 WIB`; for a tour, the date alone. */
export function formatTripTime({type, trip, startAt}) {
  if (trip.isDepartureTimeUnknown) {
    return i18n.t('trip.timeUnknown');
  }
  return type === 'tour' ? formatShortDate(startAt) : formatTimestamp(startAt);
}

/** `2 passengers` or `2 participants` */
export const formatPartySize = ({type, pax}) =>
  i18n.t(type === 'tour' ? 'trip.participantCount' : 'trip.passengerCount', {
    count: pax,
  });

/** `Sun 10 Jan · 09:00 WIB · 2 passengers` */
export function formatTripSubtitle(booking) {
  const detail =
    booking.type === 'shuttle'
      ? i18n.t(`trip.vehicles.${booking.trip.vehicle}`)
      : formatPartySize(booking);
  return joinDetails(formatTripTime(booking), detail);
}

/** Explains a delayed or cancelled departure: the translated reason, then the operator's note. */
export function formatDisruption({status, statusReason, statusNote}) {
  const reason = i18n.t(`trip.statusReasons.${statusReason}`);
  return [i18n.t(`trip.disruption.${status}`, {reason}), statusNote]
    .filter(Boolean)
    .join(' ');
}

/** `NIK ···· 0003`, or an empty string for a passenger without an ID. */
export const formatMaskedId = ({idType, idNumber}) =>
  idNumber
    ? `${i18n.t(`trip.idTypes.${idType}`)} ···· ${idNumber.slice(-4)}`
    : '';

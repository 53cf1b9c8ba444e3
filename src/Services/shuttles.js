import {addTime, combineDateAndTime, isBefore} from './dateTime';

/**
 * @typedef {import('./Api/baseApi').Schemas['ShuttleFare']} ShuttleFare
 * @typedef {{date: string, timeOfDay: string}} Pickup In WIB; `timeOfDay` is empty until chosen.
 * @typedef {{now: number, leadTimeHours: number}} LeadTime
 */

const PICKUP_ROUNDING_MS = 5 * 60_000;

// The server compares zone names without case too.
const isSameZone = (zone, otherZone) =>
  zone.toLowerCase() === otherZone.toLowerCase();

/**
 * Returns the fares of one zone, smallest vehicle first.
 * @param {ShuttleFare[]} fares
 */
export const filterZoneFares = (fares, {port, zone}) =>
  fares
    .filter(fare => fare.port === port && isSameZone(fare.zone, zone))
    .sort((first, second) => first.seats - second.seats);

/**
 * Returns the zones of a port, each with its lowest price.
 * @param {ShuttleFare[]} fares
 * @returns {{name: string, minPriceIdr: number}[]}
 */
export function listZones(fares, port) {
  const names = fares.filter(fare => fare.port === port).map(({zone}) => zone);
  return names
    .filter(
      (name, index) =>
        names.findIndex(other => isSameZone(other, name)) === index,
    )
    .map(name => ({
      name,
      minPriceIdr: Math.min(
        ...filterZoneFares(fares, {port, zone: name}).map(
          fare => fare.priceIdr,
        ),
      ),
    }));
}

/**
 * Returns the fare of `vehicle` if it seats `pax`, otherwise the cheapest one that does.
 * @param {ShuttleFare[]} zoneFares
 * @returns {ShuttleFare | undefined}
 */
export function findSuitableFare(zoneFares, {vehicle, pax}) {
  const suitableFares = zoneFares
    .filter(({seats}) => seats >= pax)
    .sort((first, second) => first.priceIdr - second.priceIdr);
  return (
    suitableFares.find(fare => fare.vehicle === vehicle) ?? suitableFares[0]
  );
}

/**
 * Returns the first bookable time in epoch milliseconds, rounded up to five minutes.
 * @param {LeadTime} leadTime
 */
export function getEarliestPickupTime({now, leadTimeHours}) {
  const limit = Date.parse(addTime(now, leadTimeHours, 'hours'));
  return Math.ceil(limit / PICKUP_ROUNDING_MS) * PICKUP_ROUNDING_MS;
}

/**
 * @param {Pickup} pickup
 * @param {LeadTime} leadTime
 */
export const isPickupTooSoon = ({date, timeOfDay}, {now, leadTimeHours}) =>
  timeOfDay !== '' &&
  isBefore(
    combineDateAndTime(date, timeOfDay),
    addTime(now, leadTimeHours, 'hours'),
  );

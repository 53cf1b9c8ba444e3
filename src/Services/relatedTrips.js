/** Builds the route params of the trips that can follow a paid ferry or flight. */
import {addDays, addTime, getWibDate, isBefore} from './dateTime';
import {isPaid} from './bookingStatus';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

/**
 * @param {Booking} booking
 * @returns {object | null} The params of DepartureSearch, from the day after arrival.
 */
export function buildReturnSearchParams(booking) {
  const {mode, direction, arriveAt} = booking.trip;
  if (!mode || !isPaid(booking)) {
    return null;
  }
  return {
    mode,
    direction: direction === 'to_island' ? 'to_mainland' : 'to_island',
    date: addDays(getWibDate(arriveAt), 1),
    sourceBooking: booking,
  };
}

// Gresik is the only mainland port with shuttles.
function getArrivalShuttlePort({direction, mainlandTerminal}) {
  if (direction === 'to_island') {
    return 'island';
  }
  return mainlandTerminal === 'gresik' ? 'mainland' : null;
}

/**
 * @param {Booking} booking
 * @param {{now: number, leadTimeHours: number}} options
 * @returns {object | null} The params of Shuttle, or null when no shuttle can meet the ferry.
 */
export function buildArrivalShuttleParams(booking, {now, leadTimeHours}) {
  const {type, trip, pax} = booking;
  if (type !== 'ferry' || !isPaid(booking)) {
    return null;
  }
  const port = getArrivalShuttlePort(trip);
  const isArrivalBookable =
    !trip.isDepartureTimeUnknown &&
    !isBefore(trip.arriveAt, addTime(now, leadTimeHours, 'hours'));
  return port && isArrivalBookable
    ? {port, shuttleDirection: 'pickup_from_port', pickupAt: trip.arriveAt, pax}
    : null;
}

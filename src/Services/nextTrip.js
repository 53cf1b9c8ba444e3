import {canRebook} from './bookingActions';
import {addTime, isBefore} from './dateTime';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

// A driver can be late, so the ticket stays at hand after the pickup time.
const PICKUP_GRACE_HOURS = 1;

function getEndTime({type, trip, startAt}) {
  if (type === 'shuttle') {
    return addTime(startAt, PICKUP_GRACE_HOURS, 'hours');
  }
  return type === 'tour' ? addTime(startAt, 1, 'days') : trip.arriveAt;
}

function isPending(booking, now) {
  if (booking.status === 'awaiting_payment') {
    return isBefore(now, booking.expiresAt);
  }
  return (
    ['under_review', 'confirmed'].includes(booking.status) &&
    (booking.trip.isDepartureTimeUnknown || isBefore(now, getEndTime(booking)))
  );
}

/**
 * Returns the booking for Home: the first trip still to take, or a cancelled one that can be
 * rebooked. It checks the times itself, because the cached list can be days old.
 * @param {Booking[]} bookings In the order of `startAt`.
 * @returns {Booking | undefined}
 */
export function selectNextTrip(bookings, now) {
  const isNext = booking =>
    isPending(booking, now) ||
    (canRebook(booking) && isBefore(now, getEndTime(booking)));
  return bookings.find(isNext) ?? bookings.find(canRebook);
}

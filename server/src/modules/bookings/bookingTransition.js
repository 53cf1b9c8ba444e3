import {StaleReadError} from '../../db/transaction.js';
import {NotFoundError} from '../../lib/errors.js';
import {
  addSeatsSold,
  lockDepartures,
} from '../departures/departureRepository.js';
import {announceDepartures} from '../events/eventHub.js';
import {lockTour} from '../tours/tourRepository.js';
import {
  findBooking,
  lockBooking,
  updateBookingStatuses,
} from './bookingRepository.js';
import {canTransition, isActive} from './bookingStatus.js';

/**
 * Locks a booking's departure or tour, then the booking: the order that cancelVoyage uses.
 * Use it before any change that can reserve or release seats. The booking's lock also guards
 * its payments, refunds and ticket, so read those afterwards.
 *
 * @param {string} [otherDepartureId] A second departure to lock, in ID order with the first.
 * @returns {Promise<{booking: object, departure?: object, tour?: object}>}
 */
export async function lockBookingWithInventory(
  {db},
  bookingId,
  otherDepartureId,
) {
  const parents = await findBooking(db, bookingId);
  if (!parents) {
    throw new NotFoundError('booking', bookingId);
  }
  const departures = await lockDepartures(
    db,
    [parents.departureId, otherDepartureId].filter(Boolean),
  );
  const tour = parents.tourId ? await lockTour(db, parents.tourId) : undefined;
  const booking = await lockBooking(db, bookingId);
  if (booking.departureId !== parents.departureId) {
    throw new StaleReadError(
      `booking ${bookingId} moved to departure ${booking.departureId}`,
    );
  }
  return {
    booking,
    tour,
    departure: departures.find(({id}) => id === booking.departureId),
  };
}

function sumSeatChanges(bookings, nextStatus) {
  const seatChanges = new Map();
  for (const {departureId, status, pax} of bookings) {
    if (departureId && isActive(status) !== isActive(nextStatus)) {
      const seatCount = isActive(nextStatus) ? pax : -pax;
      seatChanges.set(
        departureId,
        (seatChanges.get(departureId) ?? 0) + seatCount,
      );
    }
  }
  return seatChanges;
}

/**
 * Changes the status of bookings. No other code does: this function appends the history rows
 * and keeps `seatsSold` equal to the seats of the active bookings.
 *
 * @param {object[]} bookings Locked rows; with their departures, if seats change.
 * @param {object} change
 * @param {string} change.status
 * @param {string} change.reason A BookingStatusReason.
 * @param {'traveller' | 'operator' | 'provider' | 'system'} change.actor
 * @param {string} [change.actorProfileId]
 * @param {string} [change.note] The operator's own words, shown to the traveller.
 */
export async function transitionBookings(transaction, bookings, change) {
  const {db, clock} = transaction;
  const now = clock.getCurrentTime();
  const invalidBooking = bookings.find(
    ({status}) => !canTransition(status, change.status),
  );
  if (invalidBooking) {
    throw new Error(
      `booking ${invalidBooking.id} cannot go from ${invalidBooking.status} to ${change.status}`,
    );
  }

  await updateBookingStatuses(
    db,
    bookings.map(({id}) => id),
    {...change, now},
  );
  for (const [departureId, seatCount] of sumSeatChanges(
    bookings,
    change.status,
  )) {
    await addSeatsSold(db, departureId, seatCount, now);
    announceDepartures(transaction, [departureId]);
  }
}

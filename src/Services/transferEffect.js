/** Predicts what the server does with a transfer, so that an operator is told before recording it. */
import {getWibDate, isBefore} from './dateTime';

/** @typedef {import('./Api/baseApi').Schemas} Schemas */

const CONFIRMABLE_STATUSES = ['awaiting_payment', 'under_review', 'expired'];

function isTripStillToRun({type, trip, serviceDate, startAt}, now) {
  return type === 'tour'
    ? serviceDate >= getWibDate(now)
    : trip.isDepartureTimeUnknown || isBefore(now, startAt);
}

/**
 * Tells whether a full payment at `now` can confirm the booking. Otherwise it becomes a refund.
 * @param {Schemas['Booking']} booking
 */
export const isConfirmable = (booking, now) =>
  CONFIRMABLE_STATUSES.includes(booking.status) &&
  booking.trip.status !== 'cancelled' &&
  isTripStillToRun(booking, now);

/**
 * @param {Schemas['Booking']} booking
 * @returns {{effect: 'refund' | 'underpayment' | 'reinstatement' | 'confirmation', refundIdr: number}}
 *   `reinstatement` confirms an expired booking only if its seats are still available.
 */
export function predictTransferEffect(booking, receivedIdr, now) {
  if (!isConfirmable(booking, now)) {
    return {effect: 'refund', refundIdr: receivedIdr};
  }
  if (receivedIdr < booking.totalIdr) {
    return {effect: 'underpayment', refundIdr: receivedIdr};
  }
  return {
    effect: booking.status === 'expired' ? 'reinstatement' : 'confirmation',
    refundIdr: receivedIdr - booking.totalIdr,
  };
}

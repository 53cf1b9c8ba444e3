import {runTransaction} from '../../db/transaction.js';
import {ConflictError, ProblemError} from '../../lib/errors.js';
import {getWibDate} from '../../lib/wibTime.js';
import {lockBooking} from '../bookings/bookingRepository.js';
import {isPaid} from '../bookings/bookingStatus.js';
import {transitionBookings} from '../bookings/bookingTransition.js';
import {findDeparture} from '../departures/departureRepository.js';
import {normalizeBase32} from './ticketCode.js';
import {
  findOrInsertScan,
  findTicketByCode,
  updateCheckedInAt,
  updateScanResult,
} from './ticketRepository.js';
import {getBookingTicket} from './ticketService.js';

// The order of the checks is the precedence of the results.
function decideResult({booking, departure, voyageId, now}) {
  if (!isPaid(booking.status)) {
    return 'booking_cancelled';
  }
  if (booking.status === 'used') {
    return 'already_checked_in';
  }
  if (
    booking.serviceDate !== getWibDate(now) &&
    !departure?.isDepartureTimeUnknown
  ) {
    return 'not_valid_today';
  }
  if (voyageId && voyageId.toLowerCase() !== departure?.voyageId) {
    return 'voyage_mismatch';
  }
  return 'checked_in';
}

async function processScan(transaction, operator, {code, voyageId}) {
  const {db, clock} = transaction;
  const now = clock.getCurrentTime();
  const ticket = await findTicketByCode(db, normalizeBase32(code));
  if (!ticket) {
    return {result: 'ticket_not_found', bookingId: null};
  }
  const booking = await lockBooking(db, ticket.bookingId);
  const departure =
    booking.departureId && (await findDeparture(db, booking.departureId));
  const result = decideResult({booking, departure, voyageId, now});
  if (result === 'checked_in') {
    await transitionBookings(transaction, [booking], {
      status: 'used',
      reason: 'checked_in',
      actor: 'operator',
      actorProfileId: operator.id,
    });
    await updateCheckedInAt(db, booking.id, now);
  }
  return {result, bookingId: booking.id};
}

/**
 * Accepts a ticket code, once. Any other result is thrown as a problem.
 * @param {object} scan
 * @param {string} scan.code As scanned or typed.
 * @param {string} scan.scanId Repeating it gives the first result again.
 * @param {string} [scan.voyageId] Refuses tickets for any other voyage.
 * @returns {Promise<object>} The Ticket.
 */
export async function checkInTicket(context, operator, scan) {
  const {result, bookingId} = await runTransaction(
    context,
    async transaction => {
      const recordedScan = await findOrInsertScan(transaction.db, {
        scanId: scan.scanId,
        operatorId: operator.id,
        now: context.clock.getCurrentTime(),
      });
      if (recordedScan.result) {
        return recordedScan;
      }
      const outcome = await processScan(transaction, operator, scan);
      await updateScanResult(transaction.db, scan.scanId, outcome);
      return outcome;
    },
  );

  if (result === 'ticket_not_found') {
    throw new ProblemError(404, result, 'no ticket has this code');
  }
  const ticket = await getBookingTicket(context, bookingId);
  if (result !== 'checked_in') {
    throw new ConflictError(
      result,
      `ticket ${ticket.id} was refused with result=${result}`,
      {ticket},
    );
  }
  return ticket;
}

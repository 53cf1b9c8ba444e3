import {NotFoundError} from '../../lib/errors.js';
import {getBooking} from '../bookings/bookingService.js';
import {generateTicketCode} from './ticketCode.js';
import {findOwnTicket, upsertTicket} from './ticketRepository.js';

/** Gives a booking that was just confirmed a ticket that is not checked in. */
export async function issueTicket({db, clock}, bookingId) {
  await upsertTicket(db, {
    bookingId,
    code: generateTicketCode(),
    now: clock.getCurrentTime(),
  });
}

/** Returns the API's Ticket for a booking that has one. */
export async function getBookingTicket(context, bookingId) {
  const booking = await getBooking(context, bookingId);
  return {...booking.ticket, booking};
}

/** Returns the caller's ticket. Another profile's ticket is reported as not found. */
export async function getOwnTicket(context, profile, ticketId) {
  const ticket = await findOwnTicket(context.db, profile.id, ticketId);
  if (!ticket) {
    throw new NotFoundError('ticket', ticketId);
  }
  return getBookingTicket(context, ticket.bookingId);
}

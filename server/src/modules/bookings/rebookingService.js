import {buildPage} from '../../db/pagination.js';
import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../lib/errors.js';
import {getWibDate} from '../../lib/wibTime.js';
import {selectEquivalentDepartures} from '../departures/departureRepository.js';
import {
  assertBookable,
  getDeparture,
  getSalesCutoff,
} from '../departures/departureService.js';
import {notifyTravellers} from '../notifications/notificationService.js';
import {selectBookingRefunds, voidRefund} from '../refunds/refundRepository.js';
import {issueTicket} from '../tickets/ticketService.js';
import {updateBookingDeparture} from './bookingRepository.js';
import {getBooking, getOwnBooking} from './bookingService.js';
import {
  lockBookingWithInventory,
  transitionBookings,
} from './bookingTransition.js';

const getPaidFareIdr = booking => booking.subtotalIdr / booking.pax;

function requireRebookableRefund(bookingId, refunds) {
  const refund = refunds.find(
    ({reason, status}) =>
      reason === 'voyage_cancelled' && status === 'unclaimed',
  );
  if (!refund) {
    throw new ConflictError(
      'rebooking_unavailable',
      `booking ${bookingId} has no unclaimed voyage_cancelled refund`,
    );
  }
  return refund;
}

function assertEquivalent(target, original, paidFareIdr) {
  const isSameRoute =
    target.mode === original.mode && target.direction === original.direction;
  if (
    !isSameRoute ||
    (target.class !== original.class && target.fareIdr > paidFareIdr)
  ) {
    throw new ConflictError(
      'departure_not_eligible',
      `departure ${target.id} needs mode=${original.mode}, direction=${original.direction}, ` +
        `and class=${original.class} or fareIdr<=${paidFareIdr}`,
    );
  }
}

/** Lists one page of the departures that `rebookBooking` accepts, soonest first. */
export async function listRebookingOptions(context, profile, bookingId, page) {
  const booking = await getOwnBooking(context, profile, bookingId);
  requireRebookableRefund(bookingId, booking.refunds);
  const criteria = {
    mode: booking.trip.mode,
    direction: booking.trip.direction,
    seatClass: booking.trip.class,
    maxFareIdr: getPaidFareIdr(booking),
    pax: booking.pax,
    salesCutoff: getSalesCutoff(context.clock.getCurrentTime()),
  };
  return buildPage(
    await selectEquivalentDepartures(context.db, criteria, page),
    'departAt',
    page,
  );
}

/**
 * Moves a paid booking from a cancelled voyage to another departure, in exchange for its
 * refund. It keeps its price and its ticket code. Repeating the same move changes nothing.
 */
export async function rebookBooking(context, profile, bookingId, departureId) {
  await getOwnBooking(context, profile, bookingId);
  await runTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const {booking, departure: original} = await lockBookingWithInventory(
      transaction,
      bookingId,
      departureId,
    );
    const target = await getDeparture(transaction, departureId);
    if (
      booking.statusReason === 'rebooked' &&
      booking.departureId === target.id
    ) {
      return;
    }
    const refund = requireRebookableRefund(
      bookingId,
      await selectBookingRefunds(db, bookingId),
    );
    assertEquivalent(target, original, getPaidFareIdr(booking));
    assertBookable(target, {pax: booking.pax, now: clock.getCurrentTime()});

    const movedBooking = await updateBookingDeparture(db, bookingId, {
      departureId,
      serviceDate: getWibDate(target.departAt),
    });
    await transitionBookings(transaction, [movedBooking], {
      status: 'confirmed',
      reason: 'rebooked',
      actor: 'traveller',
      actorProfileId: profile.id,
    });
    await voidRefund(db, refund.id);
    await issueTicket(transaction, bookingId);
    await notifyTravellers(transaction, [movedBooking], 'booking_rebooked');
  });
  return getBooking(context, bookingId);
}

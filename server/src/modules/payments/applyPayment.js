import {getWibDate, isBefore} from '../../lib/wibTime.js';
import {updateServiceDates} from '../bookings/bookingRepository.js';
import {isUnpaid} from '../bookings/bookingStatus.js';
import {transitionBookings} from '../bookings/bookingTransition.js';
import {notifyTravellers} from '../notifications/notificationService.js';
import {isProfileDeleted} from '../profiles/profileRepository.js';
import {createAnnouncedRefund} from '../refunds/refundService.js';
import {issueTicket} from '../tickets/ticketService.js';
import {countTourSeatsLeft} from '../tours/tourService.js';
import {
  selectAppliedPayments,
  updatePaymentOutcome,
} from './paymentRepository.js';

function isTripStillToRun({booking, departure}, now) {
  if (departure) {
    const isOperating =
      departure.status === 'scheduled' || departure.status === 'delayed';
    return (
      isOperating &&
      (departure.isDepartureTimeUnknown || isBefore(now, departure.departAt))
    );
  }
  return booking.type === 'shuttle'
    ? isBefore(now, booking.pickupAt)
    : booking.serviceDate >= getWibDate(now);
}

async function canReinstate(transaction, {booking, departure, tour}) {
  // A deleted profile's expired booking may have no passengers left.
  if (await isProfileDeleted(transaction.db, booking.profileId)) {
    return false;
  }
  if (booking.type === 'shuttle') {
    return true;
  }
  const seatsLeft = tour
    ? await countTourSeatsLeft(transaction, tour, booking.serviceDate)
    : departure.seatsLeft;
  return seatsLeft >= booking.pax;
}

// Returns null when the money confirms the booking.
async function findRefundReason(transaction, locked, {method, receivedIdr}) {
  const {db, clock} = transaction;
  const {booking} = locked;
  const [appliedPayment] = await selectAppliedPayments(db, [booking.id]);
  if (appliedPayment) {
    const isReversed =
      appliedPayment.reversedIdr === appliedPayment.receivedIdr;
    return isReversed ? 'late_payment' : 'duplicate_payment';
  }
  if (receivedIdr < booking.totalIdr) {
    return 'underpayment';
  }
  // The gateway returns a card charge only as a whole, so the excess cannot be split off.
  if (receivedIdr > booking.totalIdr && method === 'card') {
    return 'overpayment';
  }
  // The traveller can rebook whether the money came before or after the cancellation.
  if (booking.statusReason === 'voyage_cancelled') {
    return 'voyage_cancelled';
  }
  if (
    booking.status === 'cancelled' ||
    !isTripStillToRun(locked, clock.getCurrentTime())
  ) {
    return 'late_payment';
  }
  return isUnpaid(booking.status) || (await canReinstate(transaction, locked))
    ? null
    : 'late_payment';
}

async function confirmBooking(transaction, {booking, departure}, author) {
  if (departure) {
    // The voyage can have moved while the booking was expired.
    await updateServiceDates(
      transaction.db,
      [booking.id],
      getWibDate(departure.departAt),
    );
  }
  await transitionBookings(transaction, [booking], {
    ...author,
    status: 'confirmed',
    reason: 'payment_received',
  });
  await issueTicket(transaction, booking.id);
  await notifyTravellers(transaction, [booking], 'booking_confirmed');
}

/**
 * Records money that arrived for a booking. Every rupiah either confirms the booking or
 * becomes a refund. A card capture, a receipt approval and a late transfer all end here.
 *
 * @param {object} locked The result of `lockBookingWithInventory`.
 * @param {object} payment A payment of that booking that has received nothing yet.
 * @param {{receivedIdr: number, providerRef?: string, operatorId?: string}} funds
 *   `operatorId` is absent when the card provider reported the money.
 */
export async function applyPayment(transaction, locked, payment, funds) {
  const {booking} = locked;
  const {receivedIdr, operatorId} = funds;
  const author = {
    actor: operatorId ? 'operator' : 'provider',
    actorProfileId: operatorId,
  };
  const refundReason = await findRefundReason(transaction, locked, {
    method: payment.method,
    receivedIdr,
  });
  const isAmountRefused =
    refundReason === 'underpayment' || refundReason === 'overpayment';
  const isApplied =
    refundReason === null || refundReason === 'voyage_cancelled';
  const excessIdr = isApplied ? receivedIdr - booking.totalIdr : 0;

  await updatePaymentOutcome(transaction.db, payment.id, {
    ...funds,
    status: isAmountRefused ? 'failed' : 'paid',
    isApplied,
    now: transaction.clock.getCurrentTime(),
  });
  if (refundReason === 'late_payment' && isUnpaid(booking.status)) {
    await transitionBookings(transaction, [booking], {
      ...author,
      status: 'cancelled',
      reason: 'trip_over',
    });
  }
  if (refundReason) {
    await createAnnouncedRefund(transaction, payment, {
      amountIdr: receivedIdr - excessIdr,
      reason: refundReason,
    });
  } else {
    await confirmBooking(transaction, locked, author);
  }
  if (excessIdr > 0) {
    await createAnnouncedRefund(transaction, payment, {
      amountIdr: excessIdr,
      reason: 'overpayment',
    });
  }
}

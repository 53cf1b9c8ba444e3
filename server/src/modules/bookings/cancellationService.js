import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../lib/errors.js';
import {requireLine} from '../../lib/text.js';
import {notifyTravellers} from '../notifications/notificationService.js';
import {selectAppliedPayments} from '../payments/paymentRepository.js';
import {createRefunds} from '../refunds/refundService.js';
import {selectOverdueUnpaidBookings} from './bookingRepository.js';
import {getBooking, getOwnBooking} from './bookingService.js';
import {isActive, isPaid} from './bookingStatus.js';
import {
  lockBookingWithInventory,
  transitionBookings,
} from './bookingTransition.js';

function assertCancelled({id, status}) {
  if (status !== 'cancelled') {
    throw new ConflictError(
      'booking_not_cancellable',
      `booking ${id} has status=${status}`,
    );
  }
}

/**
 * Applies `change` if the booking still awaits payment, which releases its seats.
 * @param {object} change See `transitionBookings`.
 */
export function closeUnpaidBooking(context, bookingId, change) {
  return runTransaction(context, async transaction => {
    const {booking} = await lockBookingWithInventory(transaction, bookingId);
    if (booking.status !== 'awaiting_payment') {
      return;
    }
    await transitionBookings(transaction, [booking], change);
    if (change.status === 'expired') {
      await notifyTravellers(transaction, [booking], 'booking_expired');
    }
  });
}

/** Expires the bookings that still await payment at their `expiresAt`. */
export async function expireBookings(context) {
  const bookings = await selectOverdueUnpaidBookings(
    context.db,
    context.clock.getCurrentTime(),
  );
  for (const {id} of bookings) {
    await closeUnpaidBooking(context, id, {
      status: 'expired',
      reason: 'payment_deadline',
      actor: 'system',
    });
  }
}

/** Cancels the caller's booking while it awaits payment. Repeating it changes nothing. */
export async function cancelOwnBooking(context, profile, bookingId) {
  await getOwnBooking(context, profile, bookingId);
  await closeUnpaidBooking(context, bookingId, {
    status: 'cancelled',
    reason: 'traveller_cancelled',
    actor: 'traveller',
    actorProfileId: profile.id,
  });
  const booking = await getBooking(context, bookingId);
  assertCancelled(booking);
  return booking;
}

/**
 * Cancels active bookings, and creates a refund of `totalIdr` for each paid one.
 * @param {object[]} bookings Locked, with their inventory.
 * @param {{reason: string, refundReason: string, note: string | null, operator: object}} cancellation
 */
export async function cancelAndRefundBookings(
  transaction,
  bookings,
  {reason, refundReason, note, operator},
) {
  await transitionBookings(transaction, bookings, {
    status: 'cancelled',
    reason,
    note,
    actor: 'operator',
    actorProfileId: operator.id,
  });
  const paidBookingIds = bookings
    .filter(({status}) => isPaid(status))
    .map(({id}) => id);
  const payments = await selectAppliedPayments(transaction.db, paidBookingIds);
  await createRefunds(
    transaction,
    payments.map(({id, amountIdr}) => ({
      paymentId: id,
      amountIdr,
      reason: refundReason,
    })),
  );
}

/**
 * Cancels one booking of any type. Repeating it changes nothing.
 * @param {string} reason Shown to the traveller.
 */
export async function cancelBookingAsOperator(
  context,
  operator,
  bookingId,
  reason,
) {
  const note = requireLine(reason, 'reason');
  await runTransaction(context, async transaction => {
    const {booking} = await lockBookingWithInventory(transaction, bookingId);
    if (!isActive(booking.status)) {
      assertCancelled(booking);
      return;
    }
    await cancelAndRefundBookings(transaction, [booking], {
      reason: 'operator_cancelled',
      refundReason: 'booking_cancelled',
      note,
      operator,
    });
    await notifyTravellers(transaction, [booking], 'booking_cancelled', {note});
  });
  return getBooking(context, bookingId);
}

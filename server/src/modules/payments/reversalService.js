import {buildPage} from '../../db/pagination.js';
import {runTransaction} from '../../db/transaction.js';
import {serializePayment} from '../bookings/bookingSerializer.js';
import {getBookings} from '../bookings/bookingService.js';
import {isPaid} from '../bookings/bookingStatus.js';
import {
  lockBookingWithInventory,
  transitionBookings,
} from '../bookings/bookingTransition.js';
import {
  notifyOperators,
  notifyTravellers,
} from '../notifications/notificationService.js';
import {selectBookingRefunds, voidRefund} from '../refunds/refundRepository.js';
import {isRefundOpen, settleRefund} from '../refunds/refundService.js';
import {
  findPayment,
  selectReversedPayments,
  updatePaymentReversal,
} from './paymentRepository.js';

const isRequestedFromProvider = refund =>
  refund.status === 'requested' ||
  (refund.status === 'completed' && refund.completedBy === null);

async function applyReversal(transaction, booking, payment, charge) {
  const {db, clock} = transaction;
  const reversedIdr =
    charge.state === 'voided'
      ? payment.receivedIdr
      : Math.min(charge.reversedIdr, payment.receivedIdr);
  if (payment.reversedAt && reversedIdr <= payment.reversedIdr) {
    return;
  }
  const isFull = reversedIdr === payment.receivedIdr;
  const refunds = (await selectBookingRefunds(db, booking.id)).filter(
    ({paymentId}) => paymentId === payment.id,
  );
  const requestedRefund = refunds.find(isRequestedFromProvider);
  if (requestedRefund && isFull && charge.state !== 'charged_back') {
    await settleRefund(transaction, requestedRefund);
    return;
  }

  await updatePaymentReversal(
    db,
    payment.id,
    reversedIdr,
    clock.getCurrentTime(),
  );
  await notifyOperators(transaction, booking, 'payment_reversed', {
    amountIdr: reversedIdr,
  });
  if (!isFull) {
    return;
  }
  for (const refund of refunds.filter(isRefundOpen)) {
    await voidRefund(db, refund.id);
  }
  if (payment.isApplied && isPaid(booking.status)) {
    await transitionBookings(transaction, [booking], {
      status: 'cancelled',
      reason: 'payment_reversed',
      actor: 'provider',
    });
    await notifyTravellers(transaction, [booking], 'booking_cancelled');
  }
}

/**
 * Records that the provider returned some or all of a captured charge. If it is the refund
 * that this system requested, that refund is completed. Any other reversal is listed for
 * operators; a full one also voids the payment's open refund and cancels the booking it paid.
 *
 * @param {import('../../gateways/midtransGateway.js').CardCharge} charge
 */
export function recordReversal(context, {id, bookingId}, charge) {
  return runTransaction(context, async transaction => {
    const {booking} = await lockBookingWithInventory(transaction, bookingId);
    const payment = await findPayment(transaction.db, id);
    await applyReversal(transaction, booking, payment, charge);
  });
}

/** Lists one page of the reversals that this system did not request, newest first. */
export async function listReversals(context, page) {
  const {items: payments, nextCursor} = buildPage(
    await selectReversedPayments(context.db, page),
    'reversedAt',
    page,
  );
  const bookings = await getBookings(
    context,
    payments.map(({bookingId}) => bookingId),
  );
  const items = payments.map((payment, index) => ({
    id: payment.id,
    reversedAt: payment.reversedAt,
    payment: serializePayment(context, payment),
    booking: bookings[index],
  }));
  return {items, nextCursor};
}

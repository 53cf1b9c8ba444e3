import {buildPage} from '../../db/pagination.js';
import {runTransaction} from '../../db/transaction.js';
import {
  ConflictError,
  InvalidRequestError,
  NotFoundError,
} from '../../lib/errors.js';
import {normalizeLine} from '../../lib/text.js';
import {isBefore} from '../../lib/wibTime.js';
import {lockBooking} from '../bookings/bookingRepository.js';
import {serializePayment} from '../bookings/bookingSerializer.js';
import {getBookings} from '../bookings/bookingService.js';
import {
  lockBookingWithInventory,
  transitionBookings,
} from '../bookings/bookingTransition.js';
import {
  notifyOperators,
  notifyTravellers,
} from '../notifications/notificationService.js';
import {createAnnouncedRefund} from '../refunds/refundService.js';
import {applyPayment} from './applyPayment.js';
import {findPayment, updatePaymentOutcome} from './paymentRepository.js';
import {
  markOverdueAnnounced,
  selectReviewQueue,
  selectUnannouncedOverdueReviews,
  summarizeReviewQueue,
} from './reviewRepository.js';

async function approveReceipt(
  transaction,
  locked,
  payment,
  {operatorId, receivedIdr = payment.amountIdr},
) {
  if (receivedIdr < payment.amountIdr) {
    throw new InvalidRequestError(
      'received_amount_too_low',
      `receivedIdr=${receivedIdr} is below amountIdr=${payment.amountIdr}`,
      {field: 'receivedIdr'},
    );
  }
  await applyPayment(transaction, locked, payment, {receivedIdr, operatorId});
}

async function rejectReceipt(
  transaction,
  {booking},
  payment,
  {operatorId, reason, receivedIdr = 0},
) {
  const note = normalizeLine(reason);
  if (!note) {
    throw new InvalidRequestError(
      'reason_required',
      'reason is required for decision=reject',
      {field: 'reason'},
    );
  }
  await updatePaymentOutcome(transaction.db, payment.id, {
    status: 'rejected',
    receivedIdr,
    rejectReason: note,
    operatorId,
    now: transaction.clock.getCurrentTime(),
  });
  if (booking.status === 'under_review') {
    await transitionBookings(transaction, [booking], {
      status: 'cancelled',
      reason: 'receipt_rejected',
      note,
      actor: 'operator',
      actorProfileId: operatorId,
    });
  }
  await notifyTravellers(transaction, [booking], 'receipt_rejected', {note});
  if (receivedIdr > 0) {
    await createAnnouncedRefund(transaction, payment, {
      amountIdr: receivedIdr,
      reason: 'receipt_rejected',
    });
  }
}

/**
 * Approves or rejects a receipt, once.
 * @param {{decision: 'approve' | 'reject', reason?: string, receivedIdr?: number}} review
 *   `receivedIdr` defaults to the payment's amount for an approval, and to 0 for a rejection.
 */
export async function reviewReceipt(
  context,
  operator,
  paymentId,
  {decision, ...review},
) {
  const parent = await findPayment(context.db, paymentId);
  if (!parent) {
    throw new NotFoundError('payment', paymentId);
  }
  return runTransaction(context, async transaction => {
    const locked = await lockBookingWithInventory(
      transaction,
      parent.bookingId,
    );
    const payment = await findPayment(transaction.db, paymentId);
    if (payment.status !== 'under_review') {
      const code = payment.reviewedBy ? 'already_reviewed' : 'receipt_missing';
      throw new ConflictError(
        code,
        `payment ${paymentId} has status=${payment.status}`,
      );
    }
    const applyDecision =
      decision === 'approve' ? approveReceipt : rejectReceipt;
    await applyDecision(transaction, locked, payment, {
      ...review,
      operatorId: operator.id,
    });
    return serializePayment(
      context,
      await findPayment(transaction.db, paymentId),
    );
  });
}

/** Lists one page of the receipts under review, by due time. */
export async function listReceiptReviews(context, page) {
  const now = context.clock.getCurrentTime();
  const {items: payments, nextCursor} = buildPage(
    await selectReviewQueue(context.db, page),
    'dueAt',
    page,
  );
  const bookings = await getBookings(
    context,
    payments.map(({bookingId}) => bookingId),
  );
  const {receiptCount} = await summarizeReviewQueue(context.db, now);
  const items = payments.map((payment, index) => ({
    id: payment.id,
    dueAt: payment.dueAt,
    isOverdue: !isBefore(now, payment.dueAt),
    duplicateBookingReferences: payment.duplicateBookingReferences,
    payment: serializePayment(context, payment),
    booking: bookings[index],
  }));
  return {items, nextCursor, totalCount: receiptCount};
}

/** Notifies the operators, once, of each receipt that is past its due time. */
export async function notifyOverdueReviews(context) {
  const now = context.clock.getCurrentTime();
  const payments = await selectUnannouncedOverdueReviews(context.db, now);
  for (const payment of payments) {
    await runTransaction(context, async transaction => {
      const booking = await lockBooking(transaction.db, payment.bookingId);
      if (await markOverdueAnnounced(transaction.db, payment.id, now)) {
        await notifyOperators(transaction, booking, 'receipt_overdue', {
          amountIdr: booking.totalIdr,
        });
      }
    });
  }
}

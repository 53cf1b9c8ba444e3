import {runTransaction} from '../../db/transaction.js';
import {ConflictError} from '../../lib/errors.js';
import {computeSha256} from '../../lib/hashing.js';
import {requireLine} from '../../lib/text.js';
import {lockBooking} from '../bookings/bookingRepository.js';
import {serializePayment} from '../bookings/bookingSerializer.js';
import {getBooking} from '../bookings/bookingService.js';
import {
  lockBookingWithInventory,
  transitionBookings,
} from '../bookings/bookingTransition.js';
import {storePrivateImage} from '../files/privateImageService.js';
import {notifyOperators} from '../notifications/notificationService.js';
import {applyPayment} from './applyPayment.js';
import {
  attachReceipt,
  findPayment,
  insertPayment,
  selectBookingPayments,
} from './paymentRepository.js';
import {assertPayable, requireOwnPayment} from './paymentService.js';

function assertAcceptsReceipt({id, method, status}) {
  if (method !== 'transfer' || status !== 'pending') {
    throw new ConflictError(
      'receipt_not_accepted',
      `payment ${id} has method=${method}, status=${status}`,
    );
  }
}

async function submitForReview(
  transaction,
  {id: paymentId, bookingId},
  receipt,
) {
  const {db} = transaction;
  const booking = await lockBooking(db, bookingId);
  const payment = await findPayment(db, paymentId);
  if (payment.receiptSha256 === receipt.receiptSha256) {
    await transaction.fileStorage.deleteFile(receipt.receiptKey);
    return payment;
  }
  assertAcceptsReceipt(payment);
  assertPayable(booking, receipt.now);
  await transitionBookings(transaction, [booking], {
    status: 'under_review',
    reason: 'receipt_uploaded',
    actor: 'traveller',
    actorProfileId: booking.profileId,
  });
  await notifyOperators(transaction, booking, 'receipt_uploaded', {
    amountIdr: booking.totalIdr,
  });
  return attachReceipt(db, paymentId, receipt);
}

/**
 * Stores a transfer receipt and puts the booking under review, which pauses its expiry.
 * Uploading the same bytes again returns the payment unchanged.
 */
export async function uploadReceipt(context, profile, paymentId, imageBytes) {
  const now = context.clock.getCurrentTime();
  const payment = await requireOwnPayment(context, profile, paymentId);
  const receiptSha256 = computeSha256(imageBytes);
  const updatedPayment = await storePrivateImage(
    context,
    {kind: 'receipt', imageBytes},
    receiptKey =>
      runTransaction(context, transaction =>
        submitForReview(transaction, payment, {receiptKey, receiptSha256, now}),
      ),
  );
  return serializePayment(context, updatedPayment);
}

function assertSameAmount(payment, receivedIdr) {
  if (payment.receivedIdr !== receivedIdr) {
    throw new ConflictError(
      'bank_reference_used',
      `payment ${payment.id} has this bankReference with receivedIdr=${payment.receivedIdr}, requested receivedIdr=${receivedIdr}`,
      {field: 'bankReference'},
    );
  }
}

/**
 * Records a transfer that an operator found in the bank account without a receipt.
 * @param {{receivedIdr: number, bankReference: string}} transfer
 *   A `bankReference` is recorded once per booking.
 * @returns {Promise<object>} The Booking, confirmed or with a new refund.
 */
export async function recordLateTransfer(
  context,
  operator,
  bookingId,
  {receivedIdr, bankReference},
) {
  const providerRef = requireLine(bankReference, 'bankReference').toUpperCase();
  await runTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const locked = await lockBookingWithInventory(transaction, bookingId);
    const payments = await selectBookingPayments(db, bookingId);
    const recordedPayment = payments.find(
      payment => payment.providerRef === providerRef,
    );
    if (recordedPayment) {
      assertSameAmount(recordedPayment, receivedIdr);
      return;
    }
    // Approving that receipt later would count the same money twice.
    if (payments.some(payment => payment.status === 'under_review')) {
      throw new ConflictError(
        'receipt_under_review',
        `booking ${bookingId} has a receipt to review first`,
      );
    }
    const payment = await insertPayment(db, {
      booking: locked.booking,
      method: 'transfer',
      providerRef,
      now: clock.getCurrentTime(),
    });
    await applyPayment(transaction, locked, payment, {
      receivedIdr,
      operatorId: operator.id,
    });
  });
  return getBooking(context, bookingId);
}

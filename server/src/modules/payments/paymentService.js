import {runTransaction} from '../../db/transaction.js';
import {
  ConflictError,
  describeError,
  NotFoundError,
  UnavailableError,
} from '../../lib/errors.js';
import {isBefore} from '../../lib/wibTime.js';
import {lockBooking} from '../bookings/bookingRepository.js';
import {serializePayment} from '../bookings/bookingSerializer.js';
import {openCardPage, syncCardPayment} from './cardService.js';
import {
  findPayment,
  insertPayment,
  selectBookingPayments,
} from './paymentRepository.js';

/** Refuses a booking that does not await payment. The deadline holds before the expiry job runs. */
export function assertPayable({id, status, expiresAt}, now) {
  if (
    status === 'expired' ||
    (status === 'awaiting_payment' && !isBefore(now, expiresAt))
  ) {
    throw new ConflictError(
      'booking_expired',
      `booking ${id} expired at ${expiresAt}`,
    );
  }
  if (status !== 'awaiting_payment') {
    throw new ConflictError(
      'booking_not_payable',
      `booking ${id} has status=${status}`,
    );
  }
}

/** Returns the row of the caller's payment. Another profile's payment is reported as not found. */
export async function requireOwnPayment({db}, profile, paymentId) {
  const payment = await findPayment(db, paymentId);
  if (payment?.profileId !== profile.id) {
    throw new NotFoundError('payment', paymentId);
  }
  return payment;
}

// A card attempt without a page was interrupted; its order ID cannot be used again.
const isResumable = (payment, method) =>
  payment.method === method &&
  payment.status === 'pending' &&
  (method === 'transfer' || payment.paymentUrl !== null);

/**
 * Starts a payment attempt, or resumes the pending attempt that has the same method.
 * @param {{bookingId: string, method: 'card' | 'transfer'}} request
 */
export async function createPayment(context, profile, {bookingId, method}) {
  const now = context.clock.getCurrentTime();
  const attempt = await runTransaction(context, async ({db}) => {
    const booking = await lockBooking(db, bookingId);
    if (booking?.profileId !== profile.id) {
      throw new NotFoundError('booking', bookingId);
    }
    assertPayable(booking, now);
    const payments = await selectBookingPayments(db, bookingId);
    const payment =
      payments.findLast(candidate => isResumable(candidate, method)) ??
      (await insertPayment(db, {
        booking,
        method,
        now,
        nextReconciliationAt: method === 'card' ? now : null,
      }));
    return {booking, payment};
  });
  const needsCardPage = method === 'card' && !attempt.payment.paymentUrl;
  return serializePayment(
    context,
    needsCardPage ? await openCardPage(context, attempt) : attempt.payment,
  );
}

/**
 * Returns the caller's payment. An unpaid card attempt is first refreshed from the provider;
 * during a provider outage the stored state is returned.
 */
export async function getOwnPayment(context, profile, paymentId) {
  const payment = await requireOwnPayment(context, profile, paymentId);
  if (payment.method !== 'card' || payment.status === 'paid') {
    return serializePayment(context, payment);
  }
  try {
    return serializePayment(context, await syncCardPayment(context, payment));
  } catch (error) {
    if (!(error instanceof UnavailableError)) {
      throw error;
    }
    context.logger.warn(
      {...describeError(error), paymentId},
      'card status not refreshed',
    );
    return serializePayment(context, payment);
  }
}

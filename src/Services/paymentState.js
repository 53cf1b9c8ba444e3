import {isPaid} from './bookingStatus';
import {isBefore} from './dateTime';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

/**
 * `confirming` lasts from a paid payment until the refreshed booking arrives.
 * @typedef {'awaitingPayment' | 'cardPending' | 'cardFailed' | 'underReview' | 'confirming' | 'paid'
 *   | 'paidTooLate' | 'rejected' | 'expired' | 'cancelled'} PaymentState
 */

const PAYABLE_STATES = ['awaitingPayment', 'cardPending', 'cardFailed'];

/** @param {PaymentState} state */
export const isPayable = state => PAYABLE_STATES.includes(state);

/** Returns the booking's latest attempt if it is an unpaid card attempt. */
export function findUnpaidCardPayment({payments}) {
  const payment = payments.at(-1);
  return payment?.method === 'card' && payment.status !== 'paid'
    ? payment
    : undefined;
}

/** Returns the transfer attempt that waits for a receipt. */
export const findPendingTransfer = ({payments}) =>
  payments.find(
    ({method, status}) => method === 'transfer' && status === 'pending',
  );

// A payment can be newer than its booking's status: see `mergePayment`.
function getUnpaidState(booking, now) {
  if (booking.payments.some(({status}) => status === 'paid')) {
    return 'confirming';
  }
  if (booking.status === 'expired' || !isBefore(now, booking.expiresAt)) {
    return 'expired';
  }
  const cardPayment = findUnpaidCardPayment(booking);
  if (!cardPayment) {
    return 'awaitingPayment';
  }
  return cardPayment.status === 'pending' ? 'cardPending' : 'cardFailed';
}

/**
 * Sums up a booking and its payment attempts.
 * @param {Booking} booking
 * @param {number} now The server's time. The deadline holds before the expiry job has run.
 * @returns {PaymentState}
 */
export function getPaymentState(booking, now) {
  const {status, statusReason, refunds} = booking;
  if (isPaid(booking)) {
    return 'paid';
  }
  if (status === 'under_review') {
    return 'underReview';
  }
  if (refunds.some(({reason}) => reason === 'late_payment')) {
    return 'paidTooLate';
  }
  if (status === 'cancelled') {
    return statusReason === 'receipt_rejected' ? 'rejected' : 'cancelled';
  }
  return getUnpaidState(booking, now);
}

/**
 * Returns the booking with `payment` appended, or in place of its older copy. The server accepts
 * a receipt only by putting its booking under review, so that status is copied too.
 */
export function mergePayment(booking, payment) {
  const isKnown = booking.payments.some(({id}) => id === payment.id);
  const payments = isKnown
    ? booking.payments.map(known => (known.id === payment.id ? payment : known))
    : [...booking.payments, payment];
  const status =
    payment.status === 'under_review' ? payment.status : booking.status;
  return {...booking, status, payments};
}

import {normalizeIdentifier} from './text';

/** @typedef {import('./Api/baseApi').Schemas['Refund']} Refund */

const ACCOUNT_NUMBER_PATTERN = /^\d{6,20}$/;

/** Spaces, dots and hyphens in `text` are ignored. */
export const isValidAccountNumber = text =>
  ACCOUNT_NUMBER_PATTERN.test(normalizeIdentifier(text));

/**
 * Tells whether the refund can still be exchanged for another departure.
 * @param {Refund} refund
 */
export const isRebookableRefund = ({reason, status}) =>
  reason === 'voyage_cancelled' && status === 'unclaimed';

/**
 * Tells whether an operator sends the refund to a bank account, instead of the card provider.
 * @param {Refund} refund
 */
export const isBankRefund = ({method, isProviderRefused}) =>
  method === 'transfer' || isProviderRefused;

/**
 * Returns the refund's status, or `needs_account` for a card refund that the provider
 * refused and that has no bank account yet.
 * @param {Refund} refund
 */
export function getRefundStage({status, isProviderRefused, bankAccount}) {
  return status === 'requested' && isProviderRefused && !bankAccount
    ? 'needs_account'
    : status;
}

/** @param {Refund} refund */
export const canClaimRefund = refund =>
  ['unclaimed', 'needs_account'].includes(getRefundStage(refund));

/**
 * Returns a booking's refunds that are owed or were sent, oldest first.
 * @param {{refunds: Refund[]}} booking
 */
export const getPayableRefunds = ({refunds}) =>
  refunds.filter(({status}) => status !== 'voided');

/** Returns the booking with `refund` in place of its older copy. */
export const mergeRefund = (booking, refund) => ({
  ...booking,
  refunds: booking.refunds.map(known =>
    known.id === refund.id ? refund : known,
  ),
});

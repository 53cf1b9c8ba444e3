import {isDeepStrictEqual} from 'node:util';
import {buildPage} from '../../db/pagination.js';
import {runTransaction} from '../../db/transaction.js';
import {enqueueJobs} from '../../jobs/jobQueue.js';
import {
  ConflictError,
  InvalidRequestError,
  NotFoundError,
} from '../../lib/errors.js';
import {requireLine} from '../../lib/text.js';
import {lockBooking} from '../bookings/bookingRepository.js';
import {serializeRefund} from '../bookings/bookingSerializer.js';
import {getBookings} from '../bookings/bookingService.js';
import {notifyTravellers} from '../notifications/notificationService.js';
import {parseBankAccount} from './bankAccountValidation.js';
import {
  findRefund,
  insertRefunds,
  markRefundCompleted,
  markRefundRequested,
  selectRefundQueue,
} from './refundRepository.js';

/** An open refund is money that is still owed. */
export const isRefundOpen = ({status}) =>
  status === 'unclaimed' || status === 'requested';

function assertOpen(refund) {
  if (!isRefundOpen(refund)) {
    throw new ConflictError(
      'refund_closed',
      `refund ${refund.id} has status=${refund.status}`,
    );
  }
}

/** Locks a refund's booking, which guards the refund, and returns the refund's row. */
export async function lockRefund({db}, refundId) {
  const parent = await findRefund(db, refundId);
  if (!parent) {
    throw new NotFoundError('refund', refundId);
  }
  await lockBooking(db, parent.bookingId);
  return findRefund(db, refundId);
}

async function startRefund({db, clock}, refund, bankAccount) {
  if (refund.method === 'card' && refund.status === 'unclaimed') {
    await enqueueJobs(db, 'refundCardPayment', [
      {payload: {refundId: refund.id}},
    ]);
  }
  return markRefundRequested(db, refund.id, {
    bankAccount,
    now: clock.getCurrentTime(),
  });
}

/**
 * Records that money from payments is owed. A card refund starts at once, unless the
 * traveller may still choose to rebook. The caller holds the bookings' locks.
 * @param {{paymentId: string, amountIdr: number, reason: string}[]} refunds
 */
export async function createRefunds(transaction, refunds) {
  const now = transaction.clock.getCurrentTime();
  for (const refund of await insertRefunds(transaction.db, refunds, now)) {
    if (refund.method === 'card' && refund.reason !== 'voyage_cancelled') {
      await startRefund(transaction, refund);
    }
  }
}

/**
 * Creates one refund, and notifies the traveller.
 * @param {{amountIdr: number, reason: string}} details
 */
export async function createAnnouncedRefund(transaction, payment, details) {
  await createRefunds(transaction, [{paymentId: payment.id, ...details}]);
  await notifyTravellers(
    transaction,
    [{id: payment.bookingId}],
    'refund_created',
    {amountIdr: details.amountIdr},
  );
}

/**
 * Completes a locked refund that is `requested`, and notifies the traveller.
 * @param {{bankReference?: string, operatorId?: string}} [transfer] Absent for the card provider.
 * @returns {Promise<object>} The refund's row.
 */
export async function settleRefund(transaction, refund, transfer) {
  if (refund.status !== 'requested') {
    return refund;
  }
  await notifyTravellers(transaction, [{id: refund.bookingId}], 'refund_sent', {
    amountIdr: refund.amountIdr,
  });
  return markRefundCompleted(transaction.db, refund.id, {
    ...transfer,
    now: transaction.clock.getCurrentTime(),
  });
}

/**
 * Claims a refund, which ends the option to rebook. Repeating it changes nothing.
 * @param {object} profile The booking's owner, or an operator acting for them.
 * @param {{bankAccount?: object}} request The account is required for a transfer refund.
 */
export function requestRefund(context, profile, refundId, request) {
  const isOperator = profile.role === 'operator';
  const bankAccount =
    request.bankAccount && parseBankAccount(request.bankAccount);
  return runTransaction(context, async transaction => {
    const refund = await lockRefund(transaction, refundId);
    if (refund.profileId !== profile.id && !isOperator) {
      throw new NotFoundError('refund', refundId);
    }
    assertOpen(refund);
    if (refund.method === 'transfer' && !bankAccount) {
      throw new InvalidRequestError(
        'bank_account_required',
        `refund ${refundId} has method=transfer`,
        {field: 'bankAccount'},
      );
    }
    // An operator may already be sending money to the account that was given first.
    const isAccountReplaced =
      bankAccount &&
      refund.bankAccount &&
      !isDeepStrictEqual(bankAccount, refund.bankAccount);
    if (isAccountReplaced && !isOperator) {
      throw new ConflictError(
        'bank_account_locked',
        `refund ${refundId} already has a bankAccount`,
      );
    }
    return serializeRefund(await startRefund(transaction, refund, bankAccount));
  });
}

/**
 * Records that an operator sent a refund. Repeating it with the same reference changes nothing.
 * @param {{bankReference: string}} request
 */
export function completeRefund(context, operator, refundId, request) {
  const bankReference = requireLine(request.bankReference, 'bankReference');
  return runTransaction(context, async transaction => {
    const refund = await lockRefund(transaction, refundId);
    if (refund.bankReference === bankReference) {
      return serializeRefund(refund);
    }
    assertOpen(refund);
    if (
      refund.status === 'unclaimed' ||
      (refund.method === 'card' && !refund.isProviderRefused)
    ) {
      throw new ConflictError(
        'refund_not_sendable',
        `refund ${refundId} has method=${refund.method}, status=${refund.status}`,
      );
    }
    return serializeRefund(
      await settleRefund(transaction, refund, {
        bankReference,
        operatorId: operator.id,
      }),
    );
  });
}

/**
 * Lists one page of the operator's refund queue, with unmasked bank accounts.
 * @param {{status: 'requested' | 'unclaimed', cursor?: string, limit: number}} query
 */
export async function listOpenRefunds(context, {status, ...page}) {
  const {items: refunds, nextCursor} = buildPage(
    await selectRefundQueue(context.db, status, page),
    'createdAt',
    page,
  );
  const bookings = await getBookings(
    context,
    refunds.map(({bookingId}) => bookingId),
  );
  const items = refunds.map((refund, index) => ({
    id: refund.id,
    refund: {...serializeRefund(refund), bankAccount: refund.bankAccount},
    booking: bookings[index],
  }));
  return {items, nextCursor};
}

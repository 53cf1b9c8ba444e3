import {runTransaction} from '../../db/transaction.js';
import {describeError, ProblemError} from '../../lib/errors.js';
import {isUuid} from '../../lib/text.js';
import {addTime, isBefore} from '../../lib/wibTime.js';
import {lockBookingWithInventory} from '../bookings/bookingTransition.js';
import {findRefund, markProviderRefused} from '../refunds/refundRepository.js';
import {lockRefund, settleRefund} from '../refunds/refundService.js';
import {applyPayment} from './applyPayment.js';
import {
  failPendingPayment,
  findPayment,
  selectPaymentsToReconcile,
  updateNextReconciliation,
  updatePaymentUrl,
} from './paymentRepository.js';
import {applyReversal} from './reversalService.js';

const RECONCILIATION_BATCH_SIZE = 200;
// A card page is long closed after a day; a chargeback can come months later.
const UNPAID_RECONCILIATION_DAYS = 1;
const PAID_RECONCILIATION_DAYS = 180;

/** Creates the hosted page of a card attempt. On an outage the attempt fails; the booking stays. */
export async function openCardPage(
  {db, config, clock, paymentGateway},
  {booking, payment},
) {
  try {
    const paymentUrl = await paymentGateway.createPaymentPage({
      paymentId: payment.id,
      booking,
      now: clock.getCurrentTime(),
      returnUrl: `${config.publicUrl}/payment-return`,
    });
    return await updatePaymentUrl(db, payment.id, paymentUrl);
  } catch (error) {
    await failPendingPayment(db, payment.id);
    throw error;
  }
}

async function applyAttemptResult(transaction, locked, payment, charge) {
  const {state, amountIdr, reversedIdr, providerRef} = charge;
  if (state === 'denied' || state === 'voided' || reversedIdr >= amountIdr) {
    await failPendingPayment(transaction.db, payment.id);
  } else if (amountIdr === payment.amountIdr) {
    await applyPayment(transaction, locked, payment, {
      receivedIdr: amountIdr,
      providerRef,
    });
  } else {
    transaction.logger.error(
      {paymentId: payment.id, amountIdr, expectedAmountIdr: payment.amountIdr},
      'captured amount differs from the payment',
    );
  }
}

/**
 * Brings a card payment to the state that the provider reports. Notifications, polling and
 * reconciliation all call it, so their order and number do not matter.
 * @returns {Promise<object>} The payment row.
 */
export async function syncCardPayment(context, paymentId) {
  const charge = await context.paymentGateway.getCharge(paymentId);
  if (!charge || charge.state === 'pending') {
    return findPayment(context.db, paymentId);
  }
  return runTransaction(context, async transaction => {
    const {bookingId} = await findPayment(transaction.db, paymentId);
    const locked = await lockBookingWithInventory(transaction, bookingId);
    const payment = await findPayment(transaction.db, paymentId);
    if (payment.status === 'paid') {
      await applyReversal(transaction, locked.booking, payment, charge);
    } else {
      await applyAttemptResult(transaction, locked, payment, charge);
    }
    return findPayment(transaction.db, paymentId);
  });
}

/** Handles a provider notification. Its signature does not cover the status, so that is fetched. */
export async function handleProviderNotification(context, notification) {
  const paymentId = context.paymentGateway.verifyNotification(notification);
  if (paymentId === null) {
    throw new ProblemError(
      403,
      'invalid_signature',
      'signature_key does not match',
    );
  }
  // The provider's dashboard sends signed test notifications for unknown orders.
  const payment = isUuid(paymentId)
    ? await findPayment(context.db, paymentId)
    : null;
  if (payment?.method === 'card') {
    await syncCardPayment(context, paymentId);
  }
}

// The interval equals the payment's age, so it doubles each time.
function getNextReconciliationTime({status, createdAt}, now) {
  const dayCount =
    status === 'paid' ? PAID_RECONCILIATION_DAYS : UNPAID_RECONCILIATION_DAYS;
  const isFinal = isBefore(addTime(createdAt, dayCount, 'days'), now);
  return isFinal
    ? null
    : addTime(now, now - new Date(createdAt), 'milliseconds');
}

/** Syncs the card payments that are due, so that a lost notification loses nothing. */
export async function reconcileCardPayments(context) {
  const {db, clock, logger} = context;
  const now = clock.getCurrentTime();
  const duePayments = await selectPaymentsToReconcile(
    db,
    now,
    RECONCILIATION_BATCH_SIZE,
  );
  for (const {id} of duePayments) {
    try {
      const payment = await syncCardPayment(context, id);
      await updateNextReconciliation(
        db,
        id,
        getNextReconciliationTime(payment, now),
      );
    } catch (error) {
      // The provider is probably down. The next run starts with the other payments.
      logger.warn(
        {...describeError(error), paymentId: id},
        'card reconciliation failed',
      );
      await updateNextReconciliation(db, id, now);
      return;
    }
  }
}

/**
 * Returns a requested card refund through the provider. An outage rejects, so that the job is
 * retried. A refusal, or an outage on the last attempt, moves it to the operator's queue.
 * @param {{refundId: string, isLastAttempt: boolean}} job
 */
export async function refundCardPayment(context, {refundId, isLastAttempt}) {
  const {paymentId, amountIdr, reason, status} = await findRefund(
    context.db,
    refundId,
  );
  if (status !== 'requested') {
    return;
  }
  try {
    const result = await context.paymentGateway.refundCharge({
      paymentId,
      refundId,
      amountIdr,
      reason,
    });
    if (result === 'refunded') {
      await runTransaction(context, async transaction =>
        settleRefund(transaction, await lockRefund(transaction, refundId)),
      );
      return;
    }
    // The provider also refuses after an earlier attempt whose response was lost.
    await syncCardPayment(context, paymentId);
  } catch (error) {
    if (!isLastAttempt) {
      throw error;
    }
  }
  await markProviderRefused(context.db, refundId);
}

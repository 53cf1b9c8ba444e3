import {runTransaction} from '../../db/transaction.js';
import {
  describeError,
  ProblemError,
  UnavailableError,
} from '../../lib/errors.js';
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
import {recordReversal} from './reversalService.js';

const RECONCILIATION_BATCH_SIZE = 200;
// A page is open for up to 30 minutes, and 3-D Secure continues for 15 more.
const CAPTURE_WINDOW_MINUTES = 45;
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

function recordCapture(context, {id, bookingId}, {amountIdr, providerRef}) {
  return runTransaction(context, async transaction => {
    const locked = await lockBookingWithInventory(transaction, bookingId);
    const payment = await findPayment(transaction.db, id);
    if (payment.receivedIdr === 0) {
      await applyPayment(transaction, locked, payment, {
        receivedIdr: amountIdr,
        providerRef,
      });
    }
  });
}

async function applyCharge(context, payment, charge) {
  if (payment.receivedIdr === 0) {
    if (charge.state === 'denied' || charge.reversedIdr >= charge.amountIdr) {
      await failPendingPayment(context.db, payment.id);
      return;
    }
    await recordCapture(context, payment, charge);
  }
  if (charge.state !== 'paid' && charge.state !== 'denied') {
    await recordReversal(context, payment, charge);
  }
}

/**
 * Brings a card payment to the state that the provider reports. Notifications, polling and
 * reconciliation all call it, so their order and number do not matter.
 * @param {object} payment The row as read before the provider is queried. A failure counts as a
 *   reversal only if this row has the capture; otherwise the failure may precede the capture.
 * @returns {Promise<object>} The updated row.
 */
export async function syncCardPayment(context, payment) {
  const charge = await context.paymentGateway.getCharge(payment.id);
  if (charge && charge.state !== 'pending') {
    await applyCharge(context, payment, charge);
  }
  return findPayment(context.db, payment.id);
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
    await syncCardPayment(context, payment);
  }
}

// Every run checks an attempt that can still be captured, so that a paid booking does not
// expire. After that the interval equals the payment's age, so it doubles each time.
function getNextReconciliationTime({receivedIdr, createdAt}, now) {
  const isCaptured = receivedIdr > 0;
  if (
    !isCaptured &&
    isBefore(now, addTime(createdAt, CAPTURE_WINDOW_MINUTES, 'minutes'))
  ) {
    return now;
  }
  const dayCount = isCaptured
    ? PAID_RECONCILIATION_DAYS
    : UNPAID_RECONCILIATION_DAYS;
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
  for (const duePayment of duePayments) {
    const {id} = duePayment;
    try {
      const payment = await syncCardPayment(context, duePayment);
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
    await syncCardPayment(context, await findPayment(context.db, paymentId));
  } catch (error) {
    // After any other error the provider may have sent the money: no operator must resend it.
    if (!isLastAttempt || !(error instanceof UnavailableError)) {
      throw error;
    }
  }
  await markProviderRefused(context.db, refundId);
}

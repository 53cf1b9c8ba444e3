import {hash} from 'node:crypto';
import {UnavailableError} from '../lib/errors.js';
import {isSameSecret} from '../lib/hashing.js';
import {buildSnapRequest, parseTransactionStatus} from './midtransMessages.js';

// Shorter than the app's 15 s timeout, so that the app receives the cause.
const REQUEST_TIMEOUT_MS = 8_000;

/**
 * @typedef {object} CardCharge
 * @property {'pending' | 'paid' | 'denied' | 'voided' | 'refunded' | 'charged_back'} state
 *   A capture can still follow `denied`.
 * @property {number} amountIdr
 * @property {number} reversedIdr The part of `amountIdr` that was voided, refunded or charged back.
 *   It is 0 for a partial reversal whose amount the provider omits.
 * @property {string | null} providerRef
 */

/**
 * A call that gets no usable answer rejects with `payment_provider_unavailable`.
 *
 * @typedef {object} PaymentGateway
 * @property {(request: {paymentId: string, booking: object, now: Date, returnUrl: string}) => Promise<string>} createPaymentPage
 *   Returns the URL of the hosted card page.
 * @property {(paymentId: string) => Promise<CardCharge | null>} getCharge
 *   Returns null until a card is submitted.
 * @property {(request: {paymentId: string, refundId: string, amountIdr: number, reason: string}) => Promise<'refunded' | 'refused'>} refundCharge
 *   Returns the whole charge. It is idempotent for one `refundId`.
 * @property {(notification: object) => string | null} verifyNotification
 *   Returns the payment ID, or null when the signature is invalid.
 */

const buildOutageError = cause =>
  new UnavailableError(
    'payment_provider_unavailable',
    `Midtrans request failed: ${cause}`,
  );

function assertTransactionStatus({statusCode, body}) {
  if (!body.transaction_status && statusCode !== 407) {
    throw buildOutageError(
      `status_code=${statusCode} without transaction_status`,
    );
  }
}

/**
 * Takes card payments through Midtrans Snap.
 * @returns {PaymentGateway}
 */
export function createMidtransGateway({
  serverKey,
  signatureKey,
  snapUrl,
  apiUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const headers = {
    Accept: 'application/json',
    'Content-Type': 'application/json',
    Authorization: `Basic ${btoa(`${serverKey}:`)}`,
  };

  async function fetchJson(method, url, requestBody) {
    try {
      const response = await fetch(url, {
        method,
        headers,
        body: JSON.stringify(requestBody),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      return {
        httpStatus: response.status,
        body: response.status === 404 ? {} : JSON.parse(text),
      };
    } catch (error) {
      throw buildOutageError(error.cause?.code ?? error.name);
    }
  }

  async function sendRequest(method, url, requestBody) {
    const {httpStatus, body} = await fetchJson(method, url, requestBody);
    // The Core API answers HTTP 200 and puts the real status in the body.
    const statusCode = Number(body.status_code ?? httpStatus);
    if (statusCode >= 500 || statusCode === 401 || statusCode === 429) {
      throw buildOutageError(`status_code=${statusCode}`);
    }
    return {statusCode, body};
  }

  // Returns false when the provider refuses the operation.
  async function requestReversal(paymentId, operation, requestBody) {
    const {statusCode, body} = await sendRequest(
      'POST',
      `${apiUrl}/v2/${paymentId}/${operation}`,
      requestBody,
    );
    if (statusCode !== 200) {
      return false;
    }
    assertTransactionStatus({statusCode, body});
    return true;
  }

  return {
    async createPaymentPage(request) {
      const {statusCode, body} = await sendRequest(
        'POST',
        `${snapUrl}/snap/v1/transactions`,
        buildSnapRequest(request),
      );
      if (!body.redirect_url) {
        throw buildOutageError(
          `status_code=${statusCode}, error_messages=${body.error_messages}`,
        );
      }
      return body.redirect_url;
    },

    async getCharge(paymentId) {
      const {statusCode, body} = await sendRequest(
        'GET',
        `${apiUrl}/v2/${paymentId}/status`,
      );
      if (statusCode === 404) {
        return null;
      }
      assertTransactionStatus({statusCode, body});
      return parseTransactionStatus(body);
    },

    async refundCharge({paymentId, refundId, amountIdr, reason}) {
      // A capture can be cancelled only before settlement, and refunded only after it.
      const isReturned =
        (await requestReversal(paymentId, 'cancel')) ||
        (await requestReversal(paymentId, 'refund', {
          refund_key: refundId,
          amount: amountIdr,
          reason,
        }));
      return isReturned ? 'refunded' : 'refused';
    },

    verifyNotification({order_id, status_code, gross_amount, signature_key}) {
      const expectedSignature = hash(
        'sha512',
        order_id + status_code + gross_amount + signatureKey,
      );
      return isSameSecret(signature_key, expectedSignature) ? order_id : null;
    },
  };
}

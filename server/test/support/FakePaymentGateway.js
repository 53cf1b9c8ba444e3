import {UnavailableError} from '../../src/lib/errors.js';

export const VALID_SIGNATURE = 'valid-signature';

/** A PaymentGateway whose charges and failures a test sets. */
export class FakePaymentGateway {
  isUnavailable = false;
  refundResult = 'refunded';
  refundRequests = [];
  #amountsIdr = new Map();
  #charges = new Map();

  /** Sets what the provider reports for a payment. See CardCharge for the states. */
  setCharge(paymentId, state, overrides = {}) {
    const amountIdr = this.#amountsIdr.get(paymentId);
    const isReversed = ['voided', 'refunded', 'charged_back'].includes(state);
    this.#charges.set(paymentId, {
      state,
      amountIdr,
      reversedIdr: isReversed ? amountIdr : 0,
      providerRef: `charge-${paymentId}`,
      ...overrides,
    });
  }

  async createPaymentPage({paymentId, booking}) {
    this.#assertAvailable();
    this.#amountsIdr.set(paymentId, booking.totalIdr);
    return `https://payments.example/${paymentId}`;
  }

  async getCharge(paymentId) {
    this.#assertAvailable();
    return this.#charges.get(paymentId) ?? null;
  }

  async refundCharge(request) {
    this.#assertAvailable();
    this.refundRequests.push(request);
    if (
      this.refundResult === 'refused' ||
      this.#charges.get(request.paymentId)?.state !== 'paid'
    ) {
      return 'refused';
    }
    this.setCharge(request.paymentId, 'refunded');
    return 'refunded';
  }

  verifyNotification(notification) {
    return notification.signature_key === VALID_SIGNATURE
      ? notification.order_id
      : null;
  }

  #assertAvailable() {
    if (this.isUnavailable) {
      throw new UnavailableError(
        'payment_provider_unavailable',
        'simulated outage',
      );
    }
  }
}

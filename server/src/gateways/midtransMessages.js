import {convertToWib} from '../lib/wibTime.js';

const MIN_PAGE_EXPIRY_MINUTES = 5;

const STATES_BY_TRANSACTION_STATUS = {
  deny: 'denied',
  cancel: 'voided',
  expire: 'voided',
  failure: 'voided',
  refund: 'refunded',
  partial_refund: 'refunded',
  chargeback: 'charged_back',
  partial_chargeback: 'charged_back',
};

const STATES_BY_FRAUD_STATUS = {accept: 'paid', deny: 'denied'};

/** Builds the body that creates a Snap page, which closes when the booking expires. */
export function buildSnapRequest({paymentId, booking, now, returnUrl}) {
  const remainingMinutes = Math.ceil(
    convertToWib(booking.expiresAt).diff(now, 'minutes', true),
  );
  const duration = Math.max(remainingMinutes, MIN_PAGE_EXPIRY_MINUTES);
  return {
    transaction_details: {order_id: paymentId, gross_amount: booking.totalIdr},
    item_details: [
      {
        id: booking.type,
        name: `Layar Bawean ${booking.bookingReference}`,
        price: booking.subtotalIdr,
        quantity: 1,
      },
      {
        id: 'fee',
        name: 'Biaya pemesanan / Booking fee',
        price: booking.feeIdr,
        quantity: 1,
      },
    ],
    enabled_payments: ['credit_card'],
    credit_card: {secure: true},
    expiry: {
      start_time: convertToWib(now).format('YYYY-MM-DD HH:mm:ss ZZ'),
      unit: 'minutes',
      duration,
    },
    page_expiry: {unit: 'minutes', duration},
    callbacks: {finish: returnUrl},
  };
}

function getState(body) {
  if (body.status_code === '407') {
    return 'voided';
  }
  if (['capture', 'settlement'].includes(body.transaction_status)) {
    return STATES_BY_FRAUD_STATUS[body.fraud_status ?? 'accept'] ?? 'pending';
  }
  return STATES_BY_TRANSACTION_STATUS[body.transaction_status] ?? 'pending';
}

// An expired order can lack gross_amount, and a partial reversal can lack refund_amount.
const parseAmountIdr = text => Math.round(Number(text ?? 0));

function getReversedIdr(body, state) {
  if (body.transaction_status?.startsWith('partial_')) {
    return parseAmountIdr(body.refund_amount);
  }
  return ['voided', 'refunded', 'charged_back'].includes(state)
    ? parseAmountIdr(body.gross_amount)
    : 0;
}

/**
 * Parses the body of the status endpoint.
 * @returns {import('./midtransGateway.js').CardCharge}
 */
export function parseTransactionStatus(body) {
  const state = getState(body);
  return {
    state,
    amountIdr: parseAmountIdr(body.gross_amount),
    reversedIdr: getReversedIdr(body, state),
    providerRef: body.transaction_id ?? null,
  };
}

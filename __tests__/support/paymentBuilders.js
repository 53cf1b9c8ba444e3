import {buildBooking, buildPayment} from './builders';

/** Awaits payment until 10:30 WIB, 30 minutes after a test starts. */
export const buildUnpaidBooking = overrides =>
  buildBooking({
    status: 'awaiting_payment',
    statusReason: 'created',
    payments: [],
    ticket: null,
    ...overrides,
  });

export const buildCardPayment = overrides =>
  buildPayment({
    method: 'card',
    status: 'pending',
    receivedIdr: 0,
    paymentUrl: 'https://pay.test/page-1',
    bankAccount: null,
    ...overrides,
  });

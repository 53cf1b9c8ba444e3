import {describe, expect, it} from 'vitest';
import {
  fetchBooking,
  fetchPayment,
  postPayment,
  requestAsGuest,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createPendingPayment,
  createUnpaidBooking,
  reportCharge,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('POST /payments', () => {
  it('returns the bank account and the total for a transfer', async () => {
    const {payment} = await createPendingPayment('transfer');

    expect(payment).toMatchObject({
      status: 'pending',
      amountIdr: 305_000,
      bankAccount: testContext.config.bankAccount,
      paymentUrl: null,
    });
  });

  it('returns the hosted page for a card', async () => {
    const {payment} = await createPendingPayment('card');

    expect(payment).toMatchObject({
      status: 'pending',
      bankAccount: null,
      paymentUrl: `https://payments.example/${payment.id}`,
    });
  });

  it.each(['card', 'transfer'])(
    'resumes the pending %s attempt',
    async method => {
      const {traveller, booking, payment} = await createPendingPayment(method);

      const {body} = await postPayment(traveller, booking, method);

      expect(body).toEqual(payment);
    },
  );

  it('returns booking_expired at expiresAt, before the expiry job runs', async () => {
    const {traveller, booking} = await createUnpaidBooking();
    testContext.clock.setTime(booking.expiresAt);

    const {body} = await postPayment(traveller, booking, 'card');

    expect(body.code).toBe('booking_expired');
  });

  it('returns booking_not_payable for a paid booking', async () => {
    const {traveller, booking} = await createCardPaidBooking();

    const {body} = await postPayment(traveller, booking, 'card');

    expect(body.code).toBe('booking_not_payable');
  });
});

describe('a provider outage', () => {
  it('returns 503 and keeps the booking', async () => {
    const {traveller, booking} = await createUnpaidBooking();
    testContext.paymentGateway.isUnavailable = true;

    const {body} = await postPayment(traveller, booking, 'card');

    expect(body).toMatchObject({
      status: 503,
      code: 'payment_provider_unavailable',
    });
    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'awaiting_payment',
    });
  });

  it('does not prevent a later card attempt', async () => {
    const {traveller, booking} = await createUnpaidBooking();
    testContext.paymentGateway.isUnavailable = true;
    await postPayment(traveller, booking, 'card');
    testContext.paymentGateway.isUnavailable = false;

    const {body} = await postPayment(traveller, booking, 'card');

    expect(body).toMatchObject({
      status: 'pending',
      paymentUrl: expect.any(String),
    });
  });

  it('leaves polling with the stored status', async () => {
    const {traveller, payment} = await createPendingPayment('card');

    testContext.paymentGateway.isUnavailable = true;

    expect(await fetchPayment(traveller, payment)).toEqual(payment);
  });

  it('answers a notification with 503, which the provider retries', async () => {
    const {payment} = await createPendingPayment('card');
    testContext.paymentGateway.isUnavailable = true;

    const response = await reportCharge(payment, 'paid');

    expect(response.status).toBe(503);
  });
});

describe('GET /payment-return', () => {
  it('opens the app and ignores the status in its query', async () => {
    const {traveller, payment} = await createPendingPayment('card');

    const response = await requestAsGuest().get('/payment-return').query({
      order_id: payment.id,
      status_code: 200,
      transaction_status: 'capture',
    });

    expect(response.text).toContain('href="layarbawean://payment"');
    expect(await fetchPayment(traveller, payment)).toMatchObject({
      status: 'pending',
    });
  });
});

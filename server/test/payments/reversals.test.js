import {describe, expect, it} from 'vitest';
import {
  countNotifications,
  fetchBooking,
  fetchItems,
  fetchNotifications,
  postLateTransfer,
  postProviderNotification,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createCardRefundableBooking,
  createPendingPayment,
  reportCharge,
} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const fetchReversals = operator => fetchItems(operator, '/operator/reversals');

describe('a full reversal that was not requested', () => {
  it.each(['charged_back', 'refunded', 'voided'])(
    'with state=%s cancels the booking without a refund',
    async state => {
      const {traveller, booking, payment} = await createCardPaidBooking();

      await reportCharge(payment, state);

      expect(await fetchBooking(traveller, booking)).toMatchObject({
        status: 'cancelled',
        statusReason: 'payment_reversed',
        refunds: [],
      });
    },
  );

  it('is listed for operators and notifies them once', async () => {
    const {operator, payment} = await createCardPaidBooking();

    await reportCharge(payment, 'charged_back');
    await postProviderNotification(payment);

    expect(await fetchReversals(operator)).toMatchObject([
      {payment: {id: payment.id, reversedIdr: 305_000}},
    ]);
    expect(await countNotifications(operator, 'payment_reversed')).toBe(1);
  });

  it("voids the payment's open refund", async () => {
    const {traveller, booking, payment} = await createCardRefundableBooking();

    await reportCharge(payment, 'charged_back');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      refunds: [{status: 'voided'}],
    });
  });

  it('keeps a booking that another payment paid', async () => {
    const {traveller, operator, booking, payment} =
      await createPendingPayment('card');
    await postLateTransfer(operator, booking);
    await reportCharge(payment, 'paid');

    await reportCharge(payment, 'charged_back');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      refunds: [{status: 'voided'}],
    });
  });

  it('makes a following payment a late one, not a duplicate', async () => {
    const {operator, booking, payment} = await createCardPaidBooking();
    await reportCharge(payment, 'charged_back');

    const {body} = await postLateTransfer(operator, booking);

    expect(body.refunds).toMatchObject([{reason: 'late_payment'}]);
  });

  it('fails an attempt whose capture was never recorded', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');

    await reportCharge(payment, 'refunded');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'awaiting_payment',
      payments: [{status: 'failed'}],
    });
  });
});

describe('a partial reversal', () => {
  it('is listed and keeps the booking', async () => {
    const {operator, payment} = await createCardPaidBooking();

    await reportCharge(payment, 'charged_back', {reversedIdr: 100_000});

    expect(await fetchReversals(operator)).toMatchObject([
      {payment: {reversedIdr: 100_000}, booking: {status: 'confirmed'}},
    ]);
  });

  it('is listed when the notification of the capture was lost', async () => {
    const {operator, payment} = await createPendingPayment('card');

    await reportCharge(payment, 'refunded', {reversedIdr: 100_000});

    expect(await fetchReversals(operator)).toMatchObject([
      {payment: {receivedIdr: 305_000, reversedIdr: 100_000}},
    ]);
  });

  it('is reported once when the provider omits its amount', async () => {
    const {operator, payment} = await createCardPaidBooking();

    await reportCharge(payment, 'charged_back', {reversedIdr: 0});
    await postProviderNotification(payment);

    expect(await fetchReversals(operator)).toMatchObject([{id: payment.id}]);
    expect(await fetchNotifications(operator)).toMatchObject([
      {body: expect.stringContaining('Part of the payment')},
    ]);
  });

  it('cancels the booking once it reaches the whole amount', async () => {
    const {traveller, booking, payment} = await createCardPaidBooking();
    await reportCharge(payment, 'charged_back', {reversedIdr: 100_000});

    await reportCharge(payment, 'charged_back', {reversedIdr: 305_000});

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'cancelled',
    });
  });
});

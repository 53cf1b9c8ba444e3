import {randomUUID} from 'node:crypto';
import {describe, expect, it, vi} from 'vitest';
import {
  fetchBooking,
  fetchNotifications,
  fetchPayment,
  postLateTransfer,
  postPayment,
  postProviderNotification,
  postReceipt,
  postReview,
  readBody,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createPendingPayment,
  reportCharge,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('a provider notification', () => {
  it('confirms the booking after a capture', async () => {
    const {booking, payment} = await createCardPaidBooking();

    expect(booking).toMatchObject({
      status: 'confirmed',
      payments: [
        {
          status: 'paid',
          receivedIdr: 305_000,
          providerRef: `charge-${payment.id}`,
        },
      ],
      ticket: {checkedInAt: null},
    });
  });

  it('returns 403 for a forged signature', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    testContext.paymentGateway.setCharge(payment.id, 'paid');

    const response = await postProviderNotification(payment, {
      signature_key: 'forged',
    });

    expect(response.status).toBe(403);
    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'awaiting_payment',
    });
  });

  it('cannot claim a capture that the status endpoint does not report', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    testContext.paymentGateway.setCharge(payment.id, 'pending');

    await readBody(
      postProviderNotification(payment, {transaction_status: 'capture'}),
    );

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'awaiting_payment',
    });
  });

  it.each(['pending', 'deny', 'expire'])(
    'of %s changes nothing when it arrives after the capture',
    async transactionStatus => {
      const {traveller, booking, payment} = await createCardPaidBooking();

      await readBody(
        postProviderNotification(payment, {
          transaction_status: transactionStatus,
        }),
      );

      expect(await fetchBooking(traveller, booking)).toEqual(booking);
    },
  );

  it('gives one ticket and one notification when it repeats during polling', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    testContext.paymentGateway.setCharge(payment.id, 'paid');

    await Promise.all([
      readBody(postProviderNotification(payment)),
      fetchPayment(traveller, payment),
      readBody(postProviderNotification(payment)),
    ]);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      ticket: {bookingId: booking.id},
      refunds: [],
    });
    expect(await fetchNotifications(traveller)).toMatchObject([
      {kind: 'booking_confirmed'},
    ]);
  });

  it.each([
    ['a UUID', randomUUID()],
    ['not a UUID', 'payment_notif_test_1'],
  ])(
    'returns 200 for an unknown order_id that is %s',
    async (description, id) => {
      const response = await postProviderNotification({id, amountIdr: 105_000});

      expect(response.status).toBe(200);
    },
  );
});

describe('polling', () => {
  it('applies a capture whose notification was lost', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    testContext.paymentGateway.setCharge(payment.id, 'paid');

    const {status} = await fetchPayment(traveller, payment);

    expect(status).toBe('paid');
    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('ignores a failure that was read before a concurrent capture', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    const {paymentGateway} = testContext;
    paymentGateway.setCharge(payment.id, 'voided');
    const staleCharge = await paymentGateway.getCharge(payment.id);
    vi.spyOn(paymentGateway, 'getCharge').mockImplementationOnce(async () => {
      await reportCharge(payment, 'paid');
      return staleCharge;
    });

    await fetchPayment(traveller, payment);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });
});

describe('a failed card attempt', () => {
  it.each(['denied', 'voided'])(
    'with state=%s keeps the booking payable',
    async state => {
      const {traveller, booking, payment} = await createPendingPayment('card');

      await reportCharge(payment, state);

      expect(await fetchBooking(traveller, booking)).toMatchObject({
        status: 'awaiting_payment',
        payments: [{status: 'failed'}],
      });
    },
  );

  it('can be followed by a capture on the same page', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    await reportCharge(payment, 'denied');

    await reportCharge(payment, 'paid');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      payments: [{status: 'paid'}],
    });
  });

  it('can be followed by a capture on a new page', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    await reportCharge(payment, 'denied');
    const secondPayment = await readBody(
      postPayment(traveller, booking, 'card'),
    );

    await reportCharge(secondPayment, 'paid');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      payments: [{status: 'failed'}, {status: 'paid'}],
    });
  });

  it('keeps a booking that a transfer paid in the meantime', async () => {
    const {
      traveller,
      operator,
      booking,
      payment: cardPayment,
    } = await createPendingPayment('card');
    const transfer = await readBody(
      postPayment(traveller, booking, 'transfer'),
    );
    await postReceipt(traveller, transfer);
    await postReview(operator, transfer);

    await readBody(reportCharge(cardPayment, 'voided'));

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      refunds: [],
    });
  });
});

describe('a capture that cannot pay the booking', () => {
  it('is refunded when the booking is already paid', async () => {
    const {traveller, operator, booking, payment} =
      await createPendingPayment('card');
    await postLateTransfer(operator, booking);

    await reportCharge(payment, 'paid');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      refunds: [
        {
          paymentId: payment.id,
          reason: 'duplicate_payment',
          status: 'requested',
        },
      ],
    });
  });

  it.each([
    [1_000, 'underpayment'],
    [400_000, 'overpayment'],
  ])(
    'is refunded whole, once, when it is %i instead of 305000',
    async (amountIdr, reason) => {
      const {traveller, booking, payment} = await createPendingPayment('card');

      await reportCharge(payment, 'paid', {amountIdr});
      await postProviderNotification(payment);

      expect(await fetchBooking(traveller, booking)).toMatchObject({
        status: 'awaiting_payment',
        payments: [{status: 'failed', receivedIdr: amountIdr}],
        refunds: [{amountIdr, reason, status: 'requested'}],
      });
    },
  );
});

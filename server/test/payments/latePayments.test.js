import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertShuttleFare,
  insertTour,
} from '../support/factories.js';
import {
  countNotifications,
  fetchBooking,
  getSeatsLeft,
  postLateTransfer,
  postOwnCancellation,
  postVoyageCancellation,
  postVoyageDelay,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createPendingPayment,
  createUnpaidBooking,
  reportCharge,
  runExpiryAfter,
} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('a card capture at minute 31', () => {
  it('is refunded when the profile was deleted', async () => {
    const {traveller, operator, booking, payment} =
      await createPendingPayment('card');
    await runExpiryAfter(31, 'minutes');
    await requestAs(traveller).post('/me/deletion');

    await reportCharge(payment, 'paid');

    const {body} = await requestAs(operator).get(
      `/operator/bookings/${booking.id}`,
    );
    expect(body).toMatchObject({
      status: 'expired',
      refunds: [{reason: 'late_payment'}],
    });
  });

  it.each([
    ['departure', insertDeparture],
    ['tour', insertTour],
    ['shuttleFare', insertShuttleFare],
  ])(
    'confirms the booking of an available %s',
    async (product, insertProduct) => {
      const {traveller, booking, payment} = await createPendingPayment('card', {
        [product]: await insertProduct(),
      });
      await runExpiryAfter(31, 'minutes');

      await reportCharge(payment, 'paid');

      expect(await fetchBooking(traveller, booking)).toMatchObject({
        status: 'confirmed',
        refunds: [],
      });
    },
  );

  it.each([
    ['departure', () => insertDeparture({capacity: 2})],
    ['tour', () => insertTour({maxParticipants: 2})],
  ])(
    'is refunded when the %s has too few seats',
    async (product, insertProduct) => {
      const options = {[product]: await insertProduct()};
      const {traveller, booking, payment} = await createPendingPayment('card', {
        ...options,
        pax: 2,
      });
      await runExpiryAfter(31, 'minutes');
      await createUnpaidBooking({...options, pax: 1});

      await reportCharge(payment, 'paid');

      expect(await fetchBooking(traveller, booking)).toMatchObject({
        status: 'expired',
        ticket: null,
        refunds: [
          {
            amountIdr: booking.totalIdr,
            reason: 'late_payment',
            status: 'requested',
          },
        ],
      });
    },
  );

  it('is refunded when the voyage was cancelled after the expiry', async () => {
    const {traveller, operator, departure, booking, payment} =
      await createPendingPayment('card');
    await runExpiryAfter(31, 'minutes');
    await postVoyageCancellation(operator, departure);

    await reportCharge(payment, 'paid');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'expired',
      refunds: [{status: 'requested'}],
    });
  });

  it('takes the date of a delay that followed the expiry', async () => {
    const {traveller, operator, departure, booking, payment} =
      await createPendingPayment('card');
    await runExpiryAfter(31, 'minutes');
    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-14T09:00:00+07:00',
    });

    await reportCharge(payment, 'paid');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      serviceDate: '2027-01-14',
    });
  });
});

describe('a late transfer that an operator records', () => {
  it('confirms an expired booking and reserves its seats again', async () => {
    const departure = await insertDeparture({capacity: 10});
    const {operator, booking} = await createUnpaidBooking({departure, pax: 2});
    await runExpiryAfter(2, 'hours');

    const {body} = await postLateTransfer(operator, booking);

    expect(body.status).toBe('confirmed');
    expect(await getSeatsLeft(departure)).toBe(8);
  });

  it.each([
    ['departure', insertDeparture],
    ['tour', insertTour],
    ['shuttleFare', insertShuttleFare],
  ])('is refunded after the trip of a %s', async (product, insertProduct) => {
    const {operator, booking} = await createUnpaidBooking({
      [product]: await insertProduct(),
    });
    await runExpiryAfter(3, 'days');

    const {body} = await postLateTransfer(operator, booking);

    expect(body).toMatchObject({
      status: 'expired',
      refunds: [{reason: 'late_payment', status: 'unclaimed'}],
    });
  });

  it('is refunded, with a notification, after the traveller cancelled', async () => {
    const {traveller, operator, booking} = await createUnpaidBooking();
    await postOwnCancellation(traveller, booking);

    const {body} = await postLateTransfer(operator, booking);

    expect(body).toMatchObject({
      status: 'cancelled',
      refunds: [{reason: 'late_payment'}],
    });
    expect(await countNotifications(traveller, 'refund_created')).toBe(1);
  });

  it('is refunded, and not shown as paid, when it is below the total', async () => {
    const {operator, booking} = await createUnpaidBooking();

    const {body} = await postLateTransfer(operator, booking, {
      receivedIdr: 300_000,
    });

    expect(body).toMatchObject({
      status: 'awaiting_payment',
      payments: [{status: 'failed', receivedIdr: 300_000}],
      refunds: [{amountIdr: 300_000, reason: 'underpayment'}],
    });
  });

  it('is recorded once per bankReference', async () => {
    const {operator, booking} = await createUnpaidBooking();
    await postLateTransfer(operator, booking, {bankReference: 'TRX-7'});

    const {body} = await postLateTransfer(operator, booking, {
      bankReference: ' trx-7',
    });

    expect(body.payments).toHaveLength(1);
  });

  it('is refused when its bankReference has another amount', async () => {
    const {operator, booking} = await createUnpaidBooking();
    await postLateTransfer(operator, booking, {
      bankReference: 'TRX-7',
      receivedIdr: 30_500,
    });

    const {body} = await postLateTransfer(operator, booking, {
      bankReference: 'TRX-7',
      receivedIdr: 305_000,
    });

    expect(body).toMatchObject({status: 409, code: 'bank_reference_used'});
  });

  it('is refused while a receipt is under review', async () => {
    const {operator, booking} = await createBookingUnderReview();

    const {body} = await postLateTransfer(operator, booking);

    expect(body.code).toBe('receipt_under_review');
  });
});

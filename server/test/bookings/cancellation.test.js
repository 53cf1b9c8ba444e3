import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertShuttleFare,
  insertTour,
} from '../support/factories.js';
import {
  fetchBooking,
  fetchNotifications,
  getSeatsLeft,
  postOperatorCancellation,
  postOwnCancellation,
  readBody,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createConfirmedBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer, TEST_START_TIME} from '../support/testServer.js';

setUpTestServer();

describe('cancellation by the traveller', () => {
  it('cancels an unpaid booking and releases its seats', async () => {
    const departure = await insertDeparture({capacity: 10});
    const {traveller, booking} = await createUnpaidBooking({departure});

    const {body} = await postOwnCancellation(traveller, booking);

    expect(body).toMatchObject({
      status: 'cancelled',
      statusReason: 'traveller_cancelled',
      refunds: [],
    });
    expect(await getSeatsLeft(departure)).toBe(10);
  });

  it('changes nothing when it is repeated', async () => {
    const {traveller, booking} = await createUnpaidBooking();
    const cancelledBooking = await readBody(
      postOwnCancellation(traveller, booking),
    );

    const {body} = await postOwnCancellation(traveller, booking);

    expect(body).toEqual(cancelledBooking);
  });

  it.each([
    ['under_review', createBookingUnderReview],
    ['confirmed', createCardPaidBooking],
  ])('is refused for status=%s', async (status, createScenario) => {
    const {traveller, booking} = await createScenario();

    const {body} = await postOwnCancellation(traveller, booking);

    expect(body.code).toBe('booking_not_cancellable');
    expect(await fetchBooking(traveller, booking)).toMatchObject({status});
  });
});

describe('cancellation by an operator', () => {
  it.each([
    ['departure', insertDeparture],
    ['tour', insertTour],
    ['shuttleFare', insertShuttleFare],
  ])(
    'refunds the total of a paid booking of a %s',
    async (product, insertProduct) => {
      const {operator, booking} = await createConfirmedBooking({
        [product]: await insertProduct(),
      });

      const {body} = await postOperatorCancellation(operator, booking);

      expect(body).toMatchObject({
        status: 'cancelled',
        refunds: [
          {
            amountIdr: booking.totalIdr,
            reason: 'booking_cancelled',
            status: 'unclaimed',
          },
        ],
      });
    },
  );

  it('creates no refund for an unpaid booking', async () => {
    const {operator, booking} = await createUnpaidBooking();

    const {body} = await postOperatorCancellation(operator, booking);

    expect(body).toMatchObject({status: 'cancelled', refunds: []});
  });

  it('creates one refund when it is repeated', async () => {
    const {operator, booking} = await createCardPaidBooking();
    await postOperatorCancellation(operator, booking);

    const {body} = await postOperatorCancellation(operator, booking);

    expect(body.refunds).toHaveLength(1);
  });

  it('notifies the traveller of the reason', async () => {
    const {traveller, operator, booking} = await createUnpaidBooking();

    await postOperatorCancellation(operator, booking, 'Booked twice');

    expect(await fetchNotifications(traveller)).toMatchObject([
      {
        kind: 'booking_cancelled',
        body: expect.stringContaining('Booked twice'),
      },
    ]);
  });

  it('is refused with a blank reason', async () => {
    const {operator, booking} = await createUnpaidBooking();

    const {body} = await postOperatorCancellation(operator, booking, '  ');

    expect(body).toMatchObject({status: 400, params: {field: 'reason'}});
  });
});

describe('statusHistory', () => {
  it('has the time, actor and reason of every change, oldest first', async () => {
    const {operator, booking} = await createConfirmedBooking();
    testContext.clock.setTime('2027-01-11T01:00:00.000Z');

    const {body} = await postOperatorCancellation(
      operator,
      booking,
      'Booked twice',
    );

    expect(body.statusHistory).toMatchObject([
      {
        status: 'awaiting_payment',
        actor: 'traveller',
        reason: 'created',
        createdAt: TEST_START_TIME,
      },
      {status: 'under_review', actor: 'traveller', reason: 'receipt_uploaded'},
      {status: 'confirmed', actor: 'operator', reason: 'payment_received'},
      {
        status: 'cancelled',
        actor: 'operator',
        reason: 'operator_cancelled',
        note: 'Booked twice',
        createdAt: '2027-01-11T01:00:00.000Z',
      },
    ]);
  });
});

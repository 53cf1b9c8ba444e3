import {describe, expect, it} from 'vitest';
import {insertDeparture} from '../support/factories.js';
import {
  fetchBooking,
  postBooking,
  postRebooking,
  postReview,
  postVoyageCancellation,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardRefundableBooking,
  createPendingPayment,
  createUnpaidBooking,
  reportCharge,
} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';
import {listOutcomes, sendUnderContention} from './lockContention.js';

setUpTestServer();

describe('voyage cancellation against a new booking', () => {
  it('cancels the booking that reserved first', async () => {
    const {traveller, operator, departure} = await createUnpaidBooking();

    const responses = await sendUnderContention('departures', departure, [
      () => postBooking(traveller, {departure}),
      () => postVoyageCancellation(operator, departure),
    ]);

    expect(listOutcomes(responses)).toEqual(['ok', 'ok']);
    expect(await fetchBooking(traveller, responses[0].body)).toMatchObject({
      status: 'cancelled',
    });
  });

  it('refuses the booking that reserves second', async () => {
    const {traveller, operator, departure} = await createUnpaidBooking();

    const responses = await sendUnderContention('departures', departure, [
      () => postVoyageCancellation(operator, departure),
      () => postBooking(traveller, {departure}),
    ]);

    expect(listOutcomes(responses)).toEqual(['ok', 'not_bookable']);
  });
});

describe.each([
  [
    'an approval',
    createBookingUnderReview,
    ({operator, payment}) => postReview(operator, payment),
  ],
  [
    'a card capture',
    () => createPendingPayment('card'),
    ({payment}) => reportCharge(payment, 'paid'),
  ],
])(
  'voyage cancellation against %s',
  (description, createScenario, sendPayment) => {
    it.each([
      ['payment', 'cancellation'],
      ['cancellation', 'payment'],
    ])(
      'leaves one unclaimed refund in the order %s, %s',
      async (first, second) => {
        const scenario = await createScenario();
        const {traveller, operator, departure, booking} = scenario;
        const requestSenders = {
          payment: () => sendPayment(scenario),
          cancellation: () => postVoyageCancellation(operator, departure),
        };

        const responses = await sendUnderContention('bookings', booking, [
          requestSenders[first],
          requestSenders[second],
        ]);

        expect(listOutcomes(responses)).toEqual(['ok', 'ok']);
        expect(await fetchBooking(traveller, booking)).toMatchObject({
          status: 'cancelled',
          refunds: [
            {
              amountIdr: 305_000,
              reason: 'voyage_cancelled',
              status: 'unclaimed',
            },
          ],
        });
      },
    );
  },
);

describe('voyage cancellation against a rebooking to that voyage', () => {
  it.each([
    ['rebooking', 'cancellation', ['ok', 'ok']],
    ['cancellation', 'rebooking', ['ok', 'not_bookable']],
  ])(
    'leaves an unclaimed refund in the order %s, %s',
    async (first, second, expectedOutcomes) => {
      const {traveller, operator, booking} =
        await createCardRefundableBooking();
      const target = await insertDeparture();
      const requestSenders = {
        rebooking: () => postRebooking(traveller, booking, target),
        cancellation: () => postVoyageCancellation(operator, target),
      };

      const responses = await sendUnderContention('departures', target, [
        requestSenders[first],
        requestSenders[second],
      ]);

      const {refunds} = await fetchBooking(traveller, booking);
      expect(listOutcomes(responses)).toEqual(expectedOutcomes);
      expect(refunds.at(-1).status).toBe('unclaimed');
    },
  );
});

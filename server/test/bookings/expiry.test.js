import {describe, expect, it} from 'vitest';
import {insertDeparture, insertTour} from '../support/factories.js';
import {
  countNotifications,
  fetchBooking,
  getSeatsLeft,
  postBooking,
  postReview,
  postVoyageCancellation,
  readBody,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createUnpaidBooking,
  runExpiryAfter,
} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('expiry', () => {
  it.each([
    [1_799, 'awaiting_payment'],
    [1_800, 'expired'],
  ])(
    'leaves an unpaid booking of age %i s %s',
    async (ageSeconds, expectedStatus) => {
      const {traveller, booking} = await createUnpaidBooking();

      await runExpiryAfter(ageSeconds, 'seconds');

      expect(await fetchBooking(traveller, booking)).toMatchObject({
        status: expectedStatus,
      });
    },
  );

  it("releases a departure's seats", async () => {
    const departure = await insertDeparture({capacity: 10});
    await createUnpaidBooking({departure, pax: 3});

    await runExpiryAfter(31, 'minutes');

    expect(await getSeatsLeft(departure)).toBe(10);
  });

  it("releases a tour's seats", async () => {
    const tour = await insertTour({maxParticipants: 2});
    const {traveller} = await createUnpaidBooking({tour, pax: 2});
    await runExpiryAfter(31, 'minutes');

    const response = await postBooking(traveller, {tour, pax: 2});

    expect(response.status).toBe(201);
  });

  it('notifies the traveller once when two runs overlap', async () => {
    const {traveller} = await createUnpaidBooking();

    await Promise.all([
      runExpiryAfter(31, 'minutes'),
      runExpiryAfter(1, 'minutes'),
    ]);

    expect(await countNotifications(traveller, 'booking_expired')).toBe(1);
  });

  it('is paused by a receipt', async () => {
    const {traveller, booking} = await createBookingUnderReview();

    await runExpiryAfter(25, 'hours');

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'under_review',
    });
  });

  it('releases seats once across a rejection, expiry and voyage cancellation', async () => {
    const departure = await insertDeparture({capacity: 10});
    const {operator, payment} = await createBookingUnderReview({
      departure,
      pax: 2,
    });

    await readBody(
      postReview(operator, payment, {
        decision: 'reject',
        reason: 'amount mismatch',
      }),
    );
    await runExpiryAfter(31, 'minutes');
    await readBody(postVoyageCancellation(operator, departure));

    expect(await getSeatsLeft(departure)).toBe(10);
  });
});

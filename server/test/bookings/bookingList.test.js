import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {
  fetchItems,
  fetchPagedIds,
  postBooking,
  postRefundRequest,
  postVoyageDelay,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createRefundableBooking,
  createUnpaidBooking,
  runExpiryAfter,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const IN_UPCOMING = {upcoming: 1, past: 0};
const IN_PAST = {upcoming: 0, past: 1};

async function countBySegment(traveller) {
  const upcoming = await fetchItems(traveller, '/bookings', {
    segment: 'upcoming',
  });
  const past = await fetchItems(traveller, '/bookings', {segment: 'past'});
  return {upcoming: upcoming.length, past: past.length};
}

async function bookTourDates(traveller, serviceDates) {
  const tour = await insertTour();
  const bookings = await Promise.all(
    serviceDates.map(serviceDate =>
      readBody(postBooking(traveller, {tour, serviceDate})),
    ),
  );
  return bookings.map(({id}) => id);
}

describe('Upcoming and Past', () => {
  it("omit another traveller's bookings", async () => {
    await createUnpaidBooking();

    expect(await countBySegment(await insertTraveller())).toEqual({
      upcoming: 0,
      past: 0,
    });
  });

  it.each([
    ['2027-01-12T23:59:59+07:00', IN_UPCOMING],
    ['2027-01-13T00:00:00+07:00', IN_PAST],
  ])(
    'count a paid trip of 12 January at %s as %j',
    async (now, expectedCounts) => {
      const {traveller} = await createCardPaidBooking();

      testContext.clock.setTime(now);

      expect(await countBySegment(traveller)).toEqual(expectedCounts);
    },
  );

  it('put an expired booking in Past before its date', async () => {
    const {traveller} = await createUnpaidBooking();

    await runExpiryAfter(31, 'minutes');

    expect(await countBySegment(traveller)).toEqual(IN_PAST);
  });

  it('keep a trip with an unknown departure time in Upcoming', async () => {
    const {traveller, operator, departure} = await createCardPaidBooking();
    await readBody(postVoyageDelay(operator, departure));

    testContext.clock.advanceTime(5, 'days');

    expect(await countBySegment(traveller)).toEqual(IN_UPCOMING);
  });

  it('keep a finished tour in Past while a voyage has an unknown time', async () => {
    const {traveller, operator} = await createCardPaidBooking({
      tour: await insertTour(),
      serviceDate: '2027-01-12',
    });
    await readBody(postVoyageDelay(operator, await insertDeparture()));

    testContext.clock.advanceTime(5, 'days');

    expect(await countBySegment(traveller)).toEqual(IN_PAST);
  });

  it('keep a booking with an unclaimed refund in Upcoming', async () => {
    const {traveller} = await createRefundableBooking();

    testContext.clock.advanceTime(5, 'days');

    expect(await countBySegment(traveller)).toEqual(IN_UPCOMING);
  });

  it('move a booking to Past once its refund is requested', async () => {
    const {traveller, refund} = await createRefundableBooking();

    await readBody(postRefundRequest(traveller, refund));

    expect(await countBySegment(traveller)).toEqual(IN_PAST);
  });
});

describe('booking pagination', () => {
  it('lists Upcoming soonest first', async () => {
    const traveller = await insertTraveller();
    const [thirdId, firstId, secondId] = await bookTourDates(traveller, [
      '2027-01-14',
      '2027-01-12',
      '2027-01-13',
    ]);

    const pages = await fetchPagedIds(traveller, '/bookings', {
      segment: 'upcoming',
      limit: 2,
    });

    expect(pages).toEqual([[firstId, secondId], [thirdId]]);
  });

  it('lists Past latest first', async () => {
    const traveller = await insertTraveller();
    const [earlierId, laterId] = await bookTourDates(traveller, [
      '2027-01-12',
      '2027-01-13',
    ]);
    await runExpiryAfter(31, 'minutes');

    const pages = await fetchPagedIds(traveller, '/bookings', {
      segment: 'past',
      limit: 1,
    });

    expect(pages).toEqual([[laterId], [earlierId]]);
  });

  it('sorts an expired booking on its serviceDate after its voyage moves', async () => {
    const {traveller, operator, departure, booking} =
      await createUnpaidBooking();
    const [tourBookingId] = await bookTourDates(traveller, ['2027-01-13']);
    await runExpiryAfter(31, 'minutes');
    await readBody(
      postVoyageDelay(operator, departure, {
        departAt: '2027-01-14T09:00:00+07:00',
        arriveAt: '2027-01-14T12:30:00+07:00',
      }),
    );

    const pages = await fetchPagedIds(traveller, '/bookings', {
      segment: 'past',
      limit: 1,
    });

    expect(pages).toEqual([[tourBookingId], [booking.id]]);
  });

  it('returns each booking once when start times are equal', async () => {
    const traveller = await insertTraveller();
    const bookingIds = await bookTourDates(
      traveller,
      Array(5).fill('2027-01-12'),
    );

    const pages = await fetchPagedIds(traveller, '/bookings', {limit: 2});

    expect(pages.flat().sort()).toEqual(bookingIds.sort());
  });

  it.each([{limit: 101}, {cursor: 'invalid'}])('refuses %j', async query => {
    const response = await requestAs(await insertTraveller())
      .get('/bookings')
      .query(query);

    expect(response.status).toBe(400);
  });
});

import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {
  postBooking,
  postVoyageCancellation,
  postVoyageDelay,
  readBody,
} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('ferry and flight bookings', () => {
  it('await payment for 30 minutes, with a reference and no ticket', async () => {
    testContext.clock.setTime('2027-01-10T03:00:00Z');

    const {booking} = await createUnpaidBooking();

    expect(booking).toMatchObject({
      status: 'awaiting_payment',
      expiresAt: '2027-01-10T03:30:00.000Z',
      bookingReference: expect.stringMatching(/^LB-[0-9A-Z]{6}$/),
      ticket: null,
    });
  });

  it.each([
    ['delayed', postVoyageDelay],
    ['cancelled', postVoyageCancellation],
  ])('are refused on a %s voyage', async (status, postDisruption) => {
    const departure = await insertDeparture();
    await readBody(postDisruption(await insertOperator(), departure));

    const response = await postBooking(await insertTraveller(), {departure});

    expect(response.body.code).toBe('not_bookable');
  });

  it('are refused when type differs from the mode', async () => {
    const departure = await insertDeparture({mode: 'flight'});

    const response = await postBooking(await insertTraveller(), {
      departure,
      type: 'ferry',
    });

    expect(response.body).toMatchObject({status: 400, params: {field: 'type'}});
  });
});

describe('tour bookings', () => {
  it('are refused beyond maxParticipants on one date', async () => {
    const tour = await insertTour({maxParticipants: 5});
    await createUnpaidBooking({tour, pax: 4});

    const response = await postBooking(await insertTraveller(), {tour, pax: 2});

    expect(response.body).toMatchObject({
      code: 'insufficient_seats',
      params: {seatsLeft: 1},
    });
  });

  it('have a separate capacity on each date', async () => {
    const tour = await insertTour({maxParticipants: 5});
    await createUnpaidBooking({tour, pax: 5, serviceDate: '2027-01-12'});

    const response = await postBooking(await insertTraveller(), {
      tour,
      pax: 5,
      serviceDate: '2027-01-13',
    });

    expect(response.status).toBe(201);
  });

  it('sell exactly 12 seats to 30 concurrent buyers', async () => {
    const tour = await insertTour({maxParticipants: 12});
    const buyers = await Promise.all(
      Array.from({length: 30}, () => insertTraveller()),
    );

    const responses = await Promise.all(
      buyers.map(buyer => postBooking(buyer, {tour, pax: 1})),
    );

    expect(responses.filter(({status}) => status === 201)).toHaveLength(12);
    expect(responses.filter(({status}) => status === 409)).toHaveLength(18);
  });

  it.each([undefined, '2027-02-31'])(
    'are refused for serviceDate=%s',
    async serviceDate => {
      const tour = await insertTour();

      const response = await postBooking(await insertTraveller(), {
        tour,
        serviceDate,
      });

      expect(response.body).toMatchObject({
        status: 400,
        params: {field: 'serviceDate'},
      });
    },
  );
});

describe('shuttle bookings', () => {
  it.each([
    [4, {pax: 4}],
    [5, {code: 'vehicle_too_small'}],
  ])('answer pax=%i for 4 seats with %j', async (pax, expectedBody) => {
    const shuttleFare = await insertShuttleFare({seats: 4});

    const response = await postBooking(await insertTraveller(), {
      shuttleFare,
      pax,
    });

    expect(response.body).toMatchObject(expectedBody);
  });

  it.each([undefined, '  '])(
    'are refused for pickupAddress=%j',
    async pickupAddress => {
      const shuttleFare = await insertShuttleFare();

      const response = await postBooking(await insertTraveller(), {
        shuttleFare,
        pickupAddress,
      });

      expect(response.body).toMatchObject({
        status: 400,
        params: {field: 'pickupAddress'},
      });
    },
  );
});

describe.each([
  ['tour', insertTour],
  ['shuttleFare', insertShuttleFare],
])('a booking of a %s', (product, insertProduct) => {
  it('names the account holder', async () => {
    const traveller = await insertTraveller({name: 'Dewi Lestari'});

    const {body} = await postBooking(traveller, {
      [product]: await insertProduct(),
    });

    expect(body.passengers).toMatchObject([
      {fullName: 'Dewi Lestari', idNumber: null},
    ]);
  });

  it('is refused when the listing is hidden', async () => {
    const listing = await insertProduct({active: false});

    const {body} = await postBooking(await insertTraveller(), {
      [product]: listing,
    });

    expect(body.code).toBe('not_bookable');
  });
});

import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {postBooking} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const ACCEPTED = {status: 'awaiting_payment'};

describe('lead times', () => {
  it.each([
    ['ferry', '2027-01-12T07:00:00.000+07:00', ACCEPTED],
    ['ferry', '2027-01-12T07:00:00.001+07:00', {code: 'sales_closed'}],
    ['flight', '2027-01-12T07:00:00.000+07:00', ACCEPTED],
    ['flight', '2027-01-12T07:00:00.001+07:00', {code: 'sales_closed'}],
  ])(
    'answers a booking of a 09:00 %s at %s with %j',
    async (mode, now, expectedBody) => {
      const departure = await insertDeparture({
        mode,
        departAt: '2027-01-12T09:00:00+07:00',
      });
      testContext.clock.setTime(now);

      const response = await postBooking(await insertTraveller(), {departure});

      expect(response.body).toMatchObject(expectedBody);
    },
  );

  it.each([
    ['2027-01-10T13:00:00+07:00', ACCEPTED],
    [
      '2027-01-10T12:59:59+07:00',
      {code: 'pickup_too_soon', params: {leadTimeHours: 3}},
    ],
  ])(
    'answers a 10:00 booking of a pickup at %s with %j',
    async (pickupAt, expectedBody) => {
      const shuttleFare = await insertShuttleFare();
      testContext.clock.setTime('2027-01-10T10:00:00+07:00');

      const response = await postBooking(await insertTraveller(), {
        shuttleFare,
        pickupAt,
      });

      expect(response.body).toMatchObject(expectedBody);
    },
  );

  it.each([
    ['2027-01-11T23:59:59+07:00', ACCEPTED],
    ['2027-01-12T00:00:00+07:00', {code: 'tour_too_soon'}],
  ])(
    'answers a booking of a 12 January tour at %s with %j',
    async (now, expectedBody) => {
      const tour = await insertTour();
      testContext.clock.setTime(now);

      const response = await postBooking(await insertTraveller(), {
        tour,
        serviceDate: '2027-01-12',
      });

      expect(response.body).toMatchObject(expectedBody);
    },
  );
});

describe('serviceDate', () => {
  it.each(['2027-01-12T02:00:00Z', '2027-01-11T17:00:00Z'])(
    'is 12 January for departAt=%s',
    async departAt => {
      const departure = await insertDeparture({departAt});

      const {booking} = await createUnpaidBooking({departure});

      expect(booking.serviceDate).toBe('2027-01-12');
    },
  );

  it('is the WIB date of a pickup that is sent in Los Angeles time', async () => {
    const shuttleFare = await insertShuttleFare();

    const {booking} = await createUnpaidBooking({
      shuttleFare,
      pickupAt: '2027-01-11T10:00:00-08:00',
    });

    expect(booking.serviceDate).toBe('2027-01-12');
  });
});

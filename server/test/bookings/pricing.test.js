import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {getSeatsLeft, postBooking} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('price', () => {
  it.each(['ferry', 'flight'])(
    'is the fare times pax plus the fee for a %s',
    async mode => {
      const departure = await insertDeparture({mode, fareIdr: 150_000});

      const {booking} = await createUnpaidBooking({departure, pax: 2});

      expect(booking).toMatchObject({
        type: mode,
        subtotalIdr: 300_000,
        feeIdr: 5_000,
        totalIdr: 305_000,
      });
    },
  );

  it('is the price per person times pax plus the fee for a tour', async () => {
    const tour = await insertTour({priceIdr: 350_000});

    const {booking} = await createUnpaidBooking({tour, pax: 3});

    expect(booking.totalIdr).toBe(1_055_000);
  });

  it('is the price of the vehicle plus the fee for a shuttle', async () => {
    const shuttleFare = await insertShuttleFare({priceIdr: 175_000});

    const {booking} = await createUnpaidBooking({shuttleFare, pax: 3});

    expect(booking.totalIdr).toBe(180_000);
  });

  it('returns price_changed with the new total when expectedTotalIdr differs', async () => {
    const departure = await insertDeparture({fareIdr: 160_000, capacity: 10});

    const response = await postBooking(await insertTraveller(), {
      departure,
      pax: 2,
      expectedTotalIdr: 305_000,
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: 'price_changed',
      params: {totalIdr: 325_000},
    });
    expect(await getSeatsLeft(departure)).toBe(10);
  });
});

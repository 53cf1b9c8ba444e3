import {describe, expect, it} from 'vitest';
import {insertDeparture, insertTraveller} from '../support/factories.js';
import {postBooking, readBody} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
} from '../support/scenarios.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function holdThirtySeats() {
  const traveller = await insertTraveller();
  const departure = await insertDeparture();
  for (const pax of [10, 10, 10]) {
    await readBody(postBooking(traveller, {departure, pax}));
  }
  return {traveller, departure};
}

describe('limit of 40 unpaid seats', () => {
  it('accepts seat 40', async () => {
    const {traveller, departure} = await holdThirtySeats();

    const response = await postBooking(traveller, {departure, pax: 10});

    expect(response.status).toBe(201);
  });

  it('refuses seat 41, counting the seats under review', async () => {
    const {traveller, departure} = await holdThirtySeats();
    await createBookingUnderReview({traveller, departure, pax: 10});

    const response = await postBooking(traveller, {departure, pax: 1});

    expect(response.body).toMatchObject({
      status: 409,
      code: 'unpaid_seat_limit',
    });
  });

  it('does not count paid seats', async () => {
    const {traveller, departure} = await holdThirtySeats();
    await createCardPaidBooking({traveller, departure, pax: 10});

    const response = await postBooking(traveller, {departure, pax: 10});

    expect(response.status).toBe(201);
  });

  it('holds for concurrent bookings', async () => {
    const {traveller, departure} = await holdThirtySeats();

    const responses = await Promise.all(
      [10, 10, 10].map(pax => postBooking(traveller, {departure, pax})),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409, 409]);
  });
});

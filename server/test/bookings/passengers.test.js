import {describe, expect, it} from 'vitest';
import {selectOwnPassengers} from '../../src/modules/bookings/bookingRepository.js';
import {
  buildPassenger,
  buildPassengers,
  insertDeparture,
  insertTour,
  insertTraveller,
} from '../support/factories.js';
import {postBooking, readBody, requestAs} from '../support/requests.js';
import {
  createCardPaidBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const selectStoredPassengers = booking =>
  selectOwnPassengers(testContext.db, booking.profileId, booking.id);

async function postPassengers(passengers) {
  return postBooking(await insertTraveller(), {
    departure: await insertDeparture(),
    passengers,
  });
}

async function postReturnTrip(traveller, sourceBooking) {
  return postBooking(traveller, {
    departure: await insertDeparture({direction: 'to_mainland'}),
    pax: sourceBooking.pax,
    passengers: undefined,
    sourceBookingId: sourceBooking.id,
  });
}

describe('passengers as typed', () => {
  it.each(["Mas'ud", 'Nur’aini', 'Sutinah', '陈美玲', '=1+1'])(
    'stores the name %s unchanged',
    async fullName => {
      const {body} = await postPassengers([buildPassenger({fullName})]);

      expect(body.passengers[0].fullName).toBe(fullName);
    },
  );

  it.each([
    [{fullName: '  Siti   Aminah '}, {fullName: 'Siti Aminah'}],
    [{idNumber: '3525 1712 0590 0003'}, {idNumber: '3525171205900003'}],
    [{idType: 'passport', idNumber: 'a1234567'}, {idNumber: 'A1234567'}],
    [{phone: '0812-5550-0142'}, {phone: '+6281255500142'}],
    [{phone: '+62 0812 5550 0142'}, {phone: '+6281255500142'}],
    [{phone: '6281255500142'}, {phone: '+6281255500142'}],
    [{phone: '0060 12-345 6789'}, {phone: '+60123456789'}],
  ])('stores %j as %j', async (typedFields, expectedFields) => {
    const booking = await readBody(
      postPassengers([buildPassenger(typedFields)]),
    );

    expect(await selectStoredPassengers(booking)).toMatchObject([
      expectedFields,
    ]);
  });
});

describe('passenger rules', () => {
  it.each([
    ['a NIK of 15 digits', {idNumber: '352517120590000'}, 'idNumber'],
    ['a NIK of 17 digits', {idNumber: '35251712059000031'}, 'idNumber'],
    [
      'a passport of 5 characters',
      {idType: 'passport', idNumber: 'A1234'},
      'idNumber',
    ],
    [
      'a passport of 13 characters',
      {idType: 'passport', idNumber: 'A123456789012'},
      'idNumber',
    ],
    ['a blank name', {fullName: '   '}, 'fullName'],
    ['a name of 101 characters', {fullName: 'a'.repeat(101)}, 'fullName'],
    ['an incomplete phone', {phone: '0812'}, 'phone'],
    ['a first passenger without a phone', {phone: undefined}, 'phone'],
  ])(
    'refuses %s and names the field',
    async (description, fields, expectedField) => {
      const response = await postPassengers([buildPassenger(fields)]);

      expect(response.body).toMatchObject({
        status: 400,
        params: {field: `passengers.0.${expectedField}`},
      });
    },
  );

  it('accepts a second passenger without a phone', async () => {
    const [first, second] = buildPassengers(2);

    const response = await postPassengers([first, {...second, phone: ''}]);

    expect(response.status).toBe(201);
  });

  it('refuses an ID number that repeats in another typed form', async () => {
    const response = await postPassengers([
      buildPassenger({idNumber: '3525171205900003'}),
      buildPassenger({idNumber: '3525 1712 0590 0003'}),
    ]);

    expect(response.body).toMatchObject({
      code: 'duplicate_id_number',
      params: {field: 'passengers.1.idNumber'},
    });
  });

  it.each([
    [0, 400],
    [1, 201],
    [10, 201],
    [11, 400],
  ])(
    'answers %i passengers with %i',
    async (passengerCount, expectedStatus) => {
      const response = await postPassengers(buildPassengers(passengerCount));

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('ID number masking', () => {
  it.each([
    ['the booking', 'traveller', ({id}) => `/bookings/${id}`],
    ['the booking list', 'traveller', () => '/bookings'],
    ['the ticket', 'traveller', ({ticket}) => `/tickets/${ticket.id}`],
    ["the operator's view", 'operator', ({id}) => `/operator/bookings/${id}`],
  ])('leaves four characters in %s', async (description, role, buildPath) => {
    const scenario = await createCardPaidBooking({
      passengers: [buildPassenger({idNumber: '3525171205900003'})],
    });

    const {text} = await requestAs(scenario[role]).get(
      buildPath(scenario.booking),
    );

    expect(text).toContain('"****0003"');
    expect(text).not.toContain('352517120590');
  });
});

describe('sourceBookingId', () => {
  it('copies the unmasked passengers', async () => {
    const passengers = buildPassengers(3);
    const {traveller, booking} = await createCardPaidBooking({passengers});

    const returnBooking = await readBody(postReturnTrip(traveller, booking));

    expect(await selectStoredPassengers(returnBooking)).toEqual(passengers);
  });

  it("returns 404 for another traveller's booking", async () => {
    const {booking} = await createUnpaidBooking();

    const response = await postReturnTrip(await insertTraveller(), booking);

    expect(response.status).toBe(404);
  });

  it('returns 404 for a tour booking, which has no ID numbers', async () => {
    const {traveller, booking} = await createUnpaidBooking({
      tour: await insertTour(),
    });

    const response = await postReturnTrip(traveller, booking);

    expect(response.status).toBe(404);
  });

  it('is refused together with passengers', async () => {
    const {traveller, departure, booking} = await createUnpaidBooking();

    const response = await postBooking(traveller, {
      departure,
      passengers: buildPassengers(2),
      sourceBookingId: booking.id,
    });

    expect(response.status).toBe(400);
  });
});

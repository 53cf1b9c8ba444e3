import {beforeEach, describe, expect, it} from 'vitest';
import {markVoyagesDeparted} from '../../src/modules/departures/voyageStatusService.js';
import {insertOperator, insertVoyage} from '../support/factories.js';
import {
  fetchBooking,
  fetchNotifications,
  postVoyageCancellation,
  postVoyageDelay,
  readBody,
} from '../support/requests.js';
import {
  createCardPaidBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';
import {
  fetchVoyage,
  postResumption,
  searchDepartures,
} from '../support/voyageRequests.js';

setUpTestServer();

let operator;
let departure;

beforeEach(async () => {
  operator = await insertOperator();
  [departure] = await insertVoyage({
    departAt: '2027-01-12T09:00:00+07:00',
    arriveAt: '2027-01-12T12:30:00+07:00',
    classes: [
      {class: 'executive', fareIdr: 150_000, capacity: 100},
      {class: 'vip', fareIdr: 250_000, capacity: 20},
    ],
  });
});

async function markDepartedAt(time) {
  testContext.clock.setTime(time);
  await markVoyagesDeparted(testContext);
}

describe('delay', () => {
  it('applies to every class, and keeps the duration without a new arriveAt', async () => {
    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-12T06:00:00Z',
      statusNote: 'Ombak 3 m',
    });

    const expectedFields = {
      status: 'delayed',
      statusReason: 'high_waves',
      statusNote: 'Ombak 3 m',
      departAt: '2027-01-12T06:00:00.000Z',
      arriveAt: '2027-01-12T09:30:00.000Z',
    };
    expect(await searchDepartures()).toMatchObject({
      items: [expectedFields, expectedFields],
    });
  });

  it('keeps a booking confirmed and moves its serviceDate to the new WIB date', async () => {
    const {traveller, booking} = await createCardPaidBooking({departure});

    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-13T06:00:00+07:00',
    });

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      serviceDate: '2027-01-13',
      ticket: booking.ticket,
    });
  });

  it('sets isDepartureTimeUnknown without a new time', async () => {
    const response = await postVoyageDelay(operator, departure);

    expect(response.body).toMatchObject({
      status: 'delayed',
      isDepartureTimeUnknown: true,
    });
  });

  it('clears isDepartureTimeUnknown when a later delay gives the time', async () => {
    await postVoyageDelay(operator, departure);

    const response = await postVoyageDelay(operator, departure, {
      departAt: '2027-01-14T02:00:00Z',
    });

    expect(response.body.isDepartureTimeUnknown).toBe(false);
  });

  it('notifies once when the same delay is submitted twice', async () => {
    const {traveller} = await createUnpaidBooking({departure});
    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-12T13:00:00+07:00',
    });

    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-12T13:00:00+07:00',
    });

    expect(await fetchNotifications(traveller)).toHaveLength(1);
  });

  it('refuses to move a future voyage into the past', async () => {
    const response = await postVoyageDelay(operator, departure, {
      departAt: '2026-01-12T13:00:00+07:00',
    });

    expect(response.body.code).toBe('departure_in_past');
  });

  it('accepts a later time that has already passed', async () => {
    await markDepartedAt('2027-01-13T09:00:00+07:00');

    const response = await postVoyageDelay(operator, departure, {
      departAt: '2027-01-12T13:00:00+07:00',
    });

    expect(response.status).toBe(200);
  });

  it('is refused for a cancelled voyage', async () => {
    await postVoyageCancellation(operator, departure);

    const response = await postVoyageDelay(operator, departure);

    expect(response.body.code).toBe('voyage_not_editable');
  });
});

describe('resumption', () => {
  it('returns a delayed voyage to scheduled', async () => {
    await postVoyageDelay(operator, departure, {statusNote: 'Ombak 3 m'});

    const response = await postResumption(operator, departure);

    expect(response.body).toMatchObject({
      status: 'scheduled',
      statusReason: null,
      statusNote: null,
      isDepartureTimeUnknown: false,
    });
  });

  it('needs a new time once the original one has passed', async () => {
    await postVoyageDelay(operator, departure);
    testContext.clock.setTime('2027-01-13T09:00:00+07:00');

    const response = await postResumption(operator, departure);

    expect(response.body.code).toBe('departure_in_past');
  });

  it('moves serviceDate to the new time', async () => {
    const {traveller, booking} = await createCardPaidBooking({departure});
    await postVoyageDelay(operator, departure);

    await postResumption(operator, departure, {
      departAt: '2027-01-15T09:00:00+07:00',
    });

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      serviceDate: '2027-01-15',
    });
  });

  it('is refused for a cancelled voyage', async () => {
    await postVoyageCancellation(operator, departure);

    const response = await postResumption(operator, departure);

    expect(response.body.code).toBe('voyage_not_editable');
  });
});

describe('cancellation', () => {
  it('applies to every class', async () => {
    await postVoyageCancellation(operator, departure);

    expect(await searchDepartures()).toMatchObject({
      items: [{status: 'cancelled'}, {status: 'cancelled'}],
    });
  });

  it('notifies once when it is submitted twice', async () => {
    const {traveller} = await createUnpaidBooking({departure});
    await postVoyageCancellation(operator, departure);

    await readBody(postVoyageCancellation(operator, departure));

    expect(await fetchNotifications(traveller)).toHaveLength(1);
  });
});

describe('markVoyagesDeparted', () => {
  it.each([
    ['08:59', 'scheduled'],
    ['09:01', 'departed'],
  ])('at %s leaves a 09:00 voyage %s', async (time, status) => {
    await markDepartedAt(`2027-01-12T${time}:00+07:00`);

    expect(await searchDepartures()).toMatchObject({
      items: [{status}, {status}],
    });
  });

  it.each([
    ['12:59', 'delayed'],
    ['13:01', 'departed'],
  ])(
    'at %s leaves a voyage that was delayed to 13:00 %s',
    async (time, status) => {
      await postVoyageDelay(operator, departure, {
        departAt: '2027-01-12T13:00:00+07:00',
      });

      await markDepartedAt(`2027-01-12T${time}:00+07:00`);

      expect(await fetchVoyage(operator, departure)).toMatchObject({status});
    },
  );

  it('skips a voyage whose time is unknown', async () => {
    await postVoyageDelay(operator, departure);

    await markDepartedAt('2027-01-20T09:00:00+07:00');

    expect(await fetchVoyage(operator, departure)).toMatchObject({
      status: 'delayed',
    });
  });
});

describe.each([
  ['delay', postVoyageDelay],
  ['cancellation', postVoyageCancellation],
])('late %s', (_, postChange) => {
  it.each([
    ['12:29', 200],
    ['12:31', 409],
  ])(
    'at %s, 7 days after a 12:30 arrival, returns %i',
    async (time, expectedStatus) => {
      await markDepartedAt(`2027-01-19T${time}:00+07:00`);

      const response = await postChange(operator, departure);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('has no deadline while the departure time is unknown', async () => {
    await postVoyageDelay(operator, departure, {statusReason: 'technical'});
    await markDepartedAt('2027-02-12T09:00:00+07:00');

    const response = await postChange(operator, departure);

    expect(response.status).toBe(200);
  });
});

import {describe, expect, it} from 'vitest';
import {insertDeparture, insertOperator} from '../support/factories.js';
import {postVoyageCancellation} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';
import {searchDepartures} from '../support/voyageRequests.js';

setUpTestServer();

describe('GET /departures', () => {
  it('lists one WIB date in time order', async () => {
    await insertDeparture({departAt: '2027-01-13T00:00:00+07:00'});
    const last = await insertDeparture({departAt: '2027-01-12T23:59:00+07:00'});
    const first = await insertDeparture({
      departAt: '2027-01-12T00:00:00+07:00',
    });
    await insertDeparture({departAt: '2027-01-11T23:59:00+07:00'});

    const {items} = await searchDepartures({date: '2027-01-12'});

    expect(items.map(({id}) => id)).toEqual([first.id, last.id]);
  });

  it('filters by mode and direction', async () => {
    const flight = await insertDeparture({
      mode: 'flight',
      direction: 'to_mainland',
    });
    await insertDeparture({mode: 'flight', direction: 'to_island'});
    await insertDeparture({mode: 'ferry', direction: 'to_mainland'});

    const {items} = await searchDepartures({
      mode: 'flight',
      direction: 'to_mainland',
    });

    expect(items).toMatchObject([{id: flight.id}]);
  });

  it('subtracts unpaid reservations from seatsLeft', async () => {
    await createUnpaidBooking({
      departure: await insertDeparture({capacity: 10}),
      pax: 3,
    });

    expect(await searchDepartures()).toMatchObject({
      items: [{seatsLeft: 7}],
      nextDate: null,
    });
  });

  it('lists a cancelled departure with its reason', async () => {
    const cancellation = {statusReason: 'technical', statusNote: 'Mesin rusak'};
    await postVoyageCancellation(
      await insertOperator(),
      await insertDeparture(),
      cancellation,
    );

    const {items} = await searchDepartures();

    expect(items).toMatchObject([{status: 'cancelled', ...cancellation}]);
  });

  it('skips sold-out dates in nextDate', async () => {
    await insertDeparture({departAt: '2027-01-13T09:00:00+07:00', capacity: 0});
    await insertDeparture({departAt: '2027-01-15T06:00:00+07:00'});

    expect(await searchDepartures({date: '2027-01-12'})).toEqual({
      items: [],
      nextDate: '2027-01-15',
    });
  });

  it("gives nextDate once the date's sales have closed", async () => {
    await insertDeparture({departAt: '2027-01-12T09:00:00+07:00'});
    await insertDeparture({departAt: '2027-01-13T09:00:00+07:00'});
    testContext.clock.setTime('2027-01-12T07:01:00+07:00');

    const {nextDate} = await searchDepartures({date: '2027-01-12'});

    expect(nextDate).toBe('2027-01-13');
  });
});

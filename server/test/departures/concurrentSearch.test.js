import {describe, expect, it} from 'vitest';
import {searchDepartures} from '../../src/modules/departures/departureService.js';
import {insertDeparture} from '../support/factories.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const QUERY = {mode: 'ferry', direction: 'to_island', date: '2027-01-12'};

describe('searches that share a statement', () => {
  it('gives each search its own departures', async () => {
    const ferry = await insertDeparture();
    const flight = await insertDeparture({mode: 'flight'});

    const results = await Promise.all([
      searchDepartures(testContext, QUERY),
      searchDepartures(testContext, {...QUERY, date: '2027-01-13'}),
      searchDepartures(testContext, {...QUERY, mode: 'flight'}),
      searchDepartures(testContext, QUERY),
    ]);

    expect(results.map(({items}) => items)).toEqual([
      [ferry],
      [],
      [flight],
      [ferry],
    ]);
  });

  it('shows a booking that was committed after the previous search', async () => {
    const departure = await insertDeparture({capacity: 10});
    await searchDepartures(testContext, QUERY);

    await createUnpaidBooking({departure, pax: 3});

    expect(await searchDepartures(testContext, QUERY)).toMatchObject({
      items: [{seatsLeft: 7}],
    });
  });

  it.each(['0000-01-01', '9999-12-31'])(
    'does not fail the statement for date=%s',
    async date => {
      const {items} = await searchDepartures(testContext, {...QUERY, date});

      expect(items).toEqual([]);
    },
  );
});

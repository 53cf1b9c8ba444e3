import {describe, expect, it} from 'vitest';
import {insertDeparture} from '../support/factories.js';
import {requestAsGuest} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

describe('JSON response compression', () => {
  it.each([
    [1, 'gzip', undefined],
    [4, 'gzip', 'gzip'],
    [20, 'gzip', 'gzip'],
    [4, 'br', 'br'],
    [4, 'identity', undefined],
  ])(
    'sends %i departures for Accept-Encoding %s with Content-Encoding %s',
    async (departureCount, acceptedEncoding, expectedEncoding) => {
      await Promise.all(
        Array.from({length: departureCount}, () => insertDeparture()),
      );

      const {headers, body} = await requestAsGuest()
        .get('/departures?mode=ferry&direction=to_island&date=2027-01-12')
        .set('Accept-Encoding', acceptedEncoding);

      expect(headers['content-encoding']).toBe(expectedEncoding);
      expect(body.items).toHaveLength(departureCount);
    },
  );
});

import {randomUUID} from 'node:crypto';
import {buildPassengers, insertTraveller} from '../support/factories.js';
import {testContext} from '../support/testContext.js';

const CLIENT_COUNT = 16;
const MAX_ATTEMPT_COUNT = 40;

/** Retries with one key on alternating instances, as the app does through a load balancer. */
async function postUntilAcknowledged(instances, traveller, body) {
  const idempotencyKey = randomUUID();
  const failures = [];
  while (failures.length < MAX_ATTEMPT_COUNT) {
    const response = await instances[failures.length % instances.length].agent
      .post('/bookings')
      .auth(traveller.token, {type: 'bearer'})
      .set('Idempotency-Key', idempotencyKey)
      .send(body)
      .catch(() => null);
    if (response?.status === 201) {
      return {bookingId: response.body.id, failures};
    }
    failures.push(response ? response.body.code : 'connection_failed');
  }
  throw new Error(`booking was not acknowledged, failures=${failures}`);
}

/**
 * Makes `bookingCount` one-seat bookings from concurrent clients, and calls `injectFault` halfway.
 * @returns {Promise<{acknowledgedIds: string[], failureCodes: string[]}>}
 *   The sorted IDs in the 201 responses, and the distinct causes of retries.
 */
export async function runBookingLoad({
  instances,
  departure,
  bookingCount,
  injectFault,
}) {
  const body = {
    type: 'ferry',
    departureId: departure.id,
    passengers: buildPassengers(1),
    expectedTotalIdr: departure.fareIdr + 5_000,
  };
  const results = [];
  let startedCount = 0;

  async function runClient(clientIndex) {
    const traveller = await insertTraveller();
    const targets = clientIndex % 2 === 0 ? instances : instances.toReversed();
    while (startedCount++ < bookingCount) {
      results.push(await postUntilAcknowledged(targets, traveller, body));
      if (results.length === bookingCount / 2) {
        await injectFault();
      }
    }
  }

  await Promise.all(
    Array.from({length: CLIENT_COUNT}, (_, index) => runClient(index)),
  );
  return {
    acknowledgedIds: results.map(({bookingId}) => bookingId).sort(),
    failureCodes: [...new Set(results.flatMap(({failures}) => failures))],
  };
}

export async function selectStoredBookingIds() {
  const {rows} = await testContext.db.query(
    'SELECT id FROM bookings ORDER BY id',
  );
  return rows.map(({id}) => id);
}

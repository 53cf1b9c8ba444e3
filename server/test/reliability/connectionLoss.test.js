import {describe, expect, it, vi} from 'vitest';
import {runTransaction} from '../../src/db/transaction.js';
import {getSeatsLeft} from '../support/requests.js';
import {SERVER_APPLICATION_NAME} from '../support/serverProcess.js';
import {testContext} from '../support/testContext.js';
import {runBookingLoad, selectStoredBookingIds} from './bookingLoad.js';
import {
  enqueueSmsJob,
  insertFutureDeparture,
  openEventStream,
  POLL_OPTIONS,
  setUpInstances,
  startInstance,
  waitForSmsRequest,
} from './instances.js';

setUpInstances();

const dropInstanceConnections = () =>
  testContext.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = $1`,
    [SERVER_APPLICATION_NAME],
  );

async function isJobDeletionBlocked() {
  const {rowCount} = await testContext.db.query(
    `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ILIKE '%delete%'`,
  );
  return rowCount > 0;
}

async function dropConnectionsDuringJobCompletion() {
  const unblockSmsResponses = testContext.gatewayStub.blockSmsResponses();
  await enqueueSmsJob();
  await waitForSmsRequest();
  await runTransaction(testContext, async ({db}) => {
    await db.query('LOCK TABLE graphile_worker.jobs IN SHARE MODE');
    unblockSmsResponses();
    await vi.waitUntil(isJobDeletionBlocked, POLL_OPTIONS);
    await dropInstanceConnections();
  });
}

describe('loss of every database connection', () => {
  it('stores each acknowledged booking once', async () => {
    const instances = await Promise.all([startInstance(), startInstance()]);
    const departure = await insertFutureDeparture({capacity: 300});

    const {acknowledgedIds, failureCodes} = await runBookingLoad({
      instances,
      departure,
      bookingCount: 160,
      injectFault: dropInstanceConnections,
    });

    expect(failureCodes).toEqual(['service_unavailable']);
    expect(await selectStoredBookingIds()).toEqual(acknowledgedIds);
    expect(await getSeatsLeft(departure)).toBe(140);
    for (const {agent} of instances) {
      await expect
        .poll(() => agent.get('/health'), POLL_OPTIONS)
        .toMatchObject({status: 200});
    }
  });

  it('runs a job that is queued afterwards', async () => {
    await startInstance();

    await dropInstanceConnections();
    await enqueueSmsJob();

    await expect
      .poll(() => testContext.gatewayStub.smsMessages, POLL_OPTIONS)
      .toHaveLength(1);
  });

  it('keeps running jobs when recording a result fails', async () => {
    await startInstance();

    await dropConnectionsDuringJobCompletion();
    await enqueueSmsJob();

    await expect
      .poll(() => testContext.gatewayStub.smsMessages, POLL_OPTIONS)
      .toHaveLength(2);
  });

  it('ends open event streams and sends changes to reopened ones', async () => {
    const instance = await startInstance();
    const departure = await insertFutureDeparture({capacity: 10});
    const firstStream = await openEventStream(instance);

    await dropInstanceConnections();
    await vi.waitUntil(() => firstStream.isEnded, POLL_OPTIONS);
    const secondStream = await openEventStream(instance);
    await runBookingLoad({instances: [instance], departure, bookingCount: 1});

    await expect
      .poll(() => secondStream.text, POLL_OPTIONS)
      .toContain('"seatsLeft":9');
  });
});

import {once} from 'node:events';
import http from 'node:http';
import supertest from 'supertest';
import {beforeEach, onTestFinished, vi} from 'vitest';
import {addTime} from '../../src/lib/wibTime.js';
import {
  buildPassenger,
  insertDeparture,
  insertTraveller,
} from '../support/factories.js';
import {GatewayStub} from '../support/GatewayStub.js';
import {postVoyageCancellation, readBody} from '../support/requests.js';
import {createUnpaidBooking} from '../support/scenarios.js';
import {startServerProcess} from '../support/serverProcess.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

export const POLL_OPTIONS = {timeout: 40_000};

/**
 * Prepares the calling test file for `startInstance`, and adds `testContext.gatewayStub`.
 * The in-process test server only arranges state: it runs no job and publishes no event.
 */
export function setUpInstances() {
  setUpTestServer();
  beforeEach(async () => {
    // A server process reads the real clock.
    testContext.clock.setTime(new Date());
    testContext.gatewayStub = new GatewayStub();
    await testContext.gatewayStub.start();
    onTestFinished(() => testContext.gatewayStub.stop());
  });
}

/** Runs a production server process on the test database until the calling test ends. */
export async function startInstance() {
  const instance = await startServerProcess({
    config: testContext.config,
    gatewayUrl: testContext.gatewayStub.url,
  });
  onTestFinished(() => instance.stopProcess('SIGKILL'));
  return {...instance, agent: supertest.agent(instance.url)};
}

export const insertFutureDeparture = overrides =>
  insertDeparture({departAt: addTime(new Date(), 3, 'days'), ...overrides});

/** Queues one SMS job, by cancelling a voyage that has one booking. */
export async function enqueueSmsJob() {
  const passenger = buildPassenger();
  const {operator, departure} = await createUnpaidBooking({
    traveller: await insertTraveller({phone: passenger.phone}),
    departure: await insertFutureDeparture(),
    passengers: [passenger],
  });
  await readBody(postVoyageCancellation(operator, departure));
}

export async function countUnfinishedSmsJobs() {
  const {rowCount} = await testContext.db.query(
    `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendBookingSms'`,
  );
  return rowCount;
}

export const waitForSmsRequest = () =>
  vi.waitUntil(() => testContext.gatewayStub.smsMessages.length, POLL_OPTIONS);

/** Opens a guest's event stream. `text` grows as events arrive. */
export async function openEventStream(instance) {
  const [response] = await once(http.get(`${instance.url}/events`), 'response');
  const stream = {text: '', isEnded: false};
  response.on('data', chunk => (stream.text += chunk));
  response.on('end', () => (stream.isEnded = true));
  return stream;
}

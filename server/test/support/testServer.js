import {once} from 'node:events';
import {runOnce} from 'graphile-worker';
import pino from 'pino';
import {afterAll, afterEach, beforeAll, beforeEach, expect} from 'vitest';
import {AdjustableClock} from '../../dev/AdjustableClock.js';
import {prepareDatabase} from '../../dev/database.js';
import {FakeSmsGateway} from '../../dev/FakeSmsGateway.js';
import {StubWeatherGateway} from '../../dev/StubWeatherGateway.js';
import {createApp} from '../../src/app.js';
import {createContext} from '../../src/context.js';
import {buildWorkerOptions} from '../../src/jobs/jobRunner.js';
import {FakePaymentGateway} from './FakePaymentGateway.js';
import {findInvariantViolations} from './invariants.js';
import {buildTestConfig, clearStoredData, testContext} from './testContext.js';

/** Sunday 10 January, 10:00 WIB. The clock stands still until a test moves it. */
export const TEST_START_TIME = '2027-01-10T03:00:00.000Z';

/**
 * Runs the app for the calling test file, with response validation and fake gateways.
 * Each test starts with an empty database, and must leave the seat and money invariants intact.
 */
export function setUpTestServer() {
  let httpServer;

  beforeAll(async () => {
    const config = await buildTestConfig(`_test_${process.env.VITEST_POOL_ID}`);
    await prepareDatabase(config.databaseUrl);
    const logger = pino({level: process.env.LOG_LEVEL ?? 'silent'});
    const clock = new AdjustableClock({isFrozen: true});
    Object.assign(testContext, createContext({config, clock, logger}));
    httpServer = createApp(testContext, {validateResponses: true}).listen(
      config.port,
      config.host,
    );
    await once(httpServer, 'listening');
  });

  beforeEach(async () => {
    await clearStoredData();
    testContext.clock.setTime(TEST_START_TIME);
    testContext.smsGateway = new FakeSmsGateway();
    testContext.paymentGateway = new FakePaymentGateway();
    testContext.weatherGateway = new StubWeatherGateway();
  });

  afterEach(async () => {
    expect(await findInvariantViolations(testContext.db)).toEqual([]);
  });

  afterAll(async () => {
    httpServer.close();
    httpServer.closeAllConnections();
    await clearStoredData();
    await testContext.db.end();
  });
}

/** Runs the queued jobs that are due, such as card refunds and SMS. */
export async function runQueuedJobs() {
  await runOnce(buildWorkerOptions(testContext));
}

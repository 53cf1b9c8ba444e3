import {describe, expect, it} from 'vitest';
import {unlockAbandonedJobs} from '../../src/jobs/jobQueue.js';
import {addTime} from '../../src/lib/wibTime.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs} from '../support/testServer.js';
import {
  enqueueSmsJob,
  setUpInstances,
  startInstance,
  waitForSmsRequest,
} from './instances.js';

setUpInstances();

async function killInstanceDuringSmsJob() {
  const instance = await startInstance();
  testContext.gatewayStub.blockSmsResponses();
  await enqueueSmsJob();
  await waitForSmsRequest();
  await instance.stopProcess('SIGKILL');
}

describe('a job that a killed instance held', () => {
  it.each([
    ['stays locked', 1, 0],
    ['runs again', 3, 1],
  ])('%s at minute %i', async (outcome, elapsedMinutes, expectedRunCount) => {
    await killInstanceDuringSmsJob();

    const now = addTime(new Date(), elapsedMinutes, 'minutes');
    await unlockAbandonedJobs(testContext.db, now);
    await runQueuedJobs();

    expect(testContext.smsGateway.messages).toHaveLength(expectedRunCount);
  });
});

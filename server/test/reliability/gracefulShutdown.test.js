import {describe, expect, it, vi} from 'vitest';
import {testContext} from '../support/testContext.js';
import {
  countUnfinishedSmsJobs,
  enqueueSmsJob,
  POLL_OPTIONS,
  setUpInstances,
  startInstance,
  waitForSmsRequest,
} from './instances.js';

setUpInstances();

const waitUntilPortClosed = ({agent}) =>
  vi.waitFor(
    () => expect(agent.get('/health')).rejects.toThrow(),
    POLL_OPTIONS,
  );

/** Sends SIGTERM while an SMS request is open, and answers it once the shutdown has begun. */
async function terminateDuringSms(instance, startWork) {
  const unblockSmsResponses = testContext.gatewayStub.blockSmsResponses();
  const pendingResult = Promise.resolve(startWork());
  await waitForSmsRequest();
  const pendingExitCode = instance.stopProcess('SIGTERM');
  await waitUntilPortClosed(instance);
  unblockSmsResponses();
  return {result: await pendingResult, exitCode: await pendingExitCode};
}

describe('SIGTERM', () => {
  it('answers a running request and exits with 0', async () => {
    const instance = await startInstance();

    const {result, exitCode} = await terminateDuringSms(instance, () =>
      instance.agent.post('/auth/request-code').send({phone: '081255500142'}),
    );

    expect(result.ok).toBe(true);
    expect(exitCode).toBe(0);
  });

  it('completes a running job and exits with 0', async () => {
    const instance = await startInstance();

    const {exitCode} = await terminateDuringSms(instance, enqueueSmsJob);

    expect(await countUnfinishedSmsJobs()).toBe(0);
    expect(exitCode).toBe(0);
  });
});

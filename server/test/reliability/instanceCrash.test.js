import {describe, expect, it} from 'vitest';
import {getSeatsLeft} from '../support/requests.js';
import {testContext} from '../support/testContext.js';
import {runBookingLoad, selectStoredBookingIds} from './bookingLoad.js';
import {
  enqueueSmsJob,
  insertFutureDeparture,
  POLL_OPTIONS,
  setUpInstances,
  startInstance,
} from './instances.js';

setUpInstances();

describe('SIGKILL of one of two instances', () => {
  it('stores each acknowledged booking once', async () => {
    const instances = await Promise.all([startInstance(), startInstance()]);
    const departure = await insertFutureDeparture({capacity: 300});

    const {acknowledgedIds, failureCodes} = await runBookingLoad({
      instances,
      departure,
      bookingCount: 160,
      injectFault: () => instances[0].stopProcess('SIGKILL'),
    });

    expect(failureCodes).toEqual(['connection_failed']);
    expect(await selectStoredBookingIds()).toEqual(acknowledgedIds);
    expect(await getSeatsLeft(departure)).toBe(140);
  });

  it('runs new jobs on the survivor', async () => {
    const [instance] = await Promise.all([startInstance(), startInstance()]);
    await instance.stopProcess('SIGKILL');

    await enqueueSmsJob();

    await expect
      .poll(() => testContext.gatewayStub.smsMessages, POLL_OPTIONS)
      .toHaveLength(1);
  });
});

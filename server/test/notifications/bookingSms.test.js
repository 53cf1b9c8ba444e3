import {describe, expect, it, vi} from 'vitest';
import {buildPassenger, insertTraveller} from '../support/factories.js';
import {postVoyageCancellation, postVoyageDelay} from '../support/requests.js';
import {createCardPaidBooking} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs, setUpTestServer} from '../support/testServer.js';
import {putVoyage} from '../support/voyageRequests.js';

setUpTestServer();

const ACCOUNT_PHONE = '+60123456789';

const createBooking = async (contactPhone = ACCOUNT_PHONE) =>
  createCardPaidBooking({
    traveller: await insertTraveller({phone: ACCOUNT_PHONE}),
    passengers: [buildPassenger({phone: contactPhone})],
  });

async function runJobsDuringSmsOutage() {
  vi.spyOn(testContext.smsGateway, 'sendSms').mockRejectedValueOnce(
    new Error('simulated outage'),
  );
  await runQueuedJobs();
}

async function runJobsAndRetries() {
  await testContext.db.query(
    'SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await runQueuedJobs();
}

describe('SMS about a booking', () => {
  it.each([
    [
      'a cancellation',
      postVoyageCancellation,
      undefined,
      'is cancelled because of high waves',
    ],
    [
      'a delay',
      postVoyageDelay,
      {departAt: '2027-01-12T13:00:00+07:00'},
      '12 Jan 13:00 WIB',
    ],
    [
      'an edited time',
      putVoyage,
      {departAt: '2027-01-12T08:00:00+07:00'},
      '12 Jan 08:00 WIB',
    ],
  ])('is sent once for %s', async (_, postChange, change, expectedText) => {
    const {operator, departure} = await createBooking();
    await postChange(operator, departure, change);

    await runQueuedJobs();

    expect(testContext.smsGateway.messages).toEqual([
      {phone: ACCOUNT_PHONE, text: expect.stringContaining(expectedText)},
    ]);
  });

  it('is not sent for a confirmation', async () => {
    await createBooking();

    await runQueuedJobs();

    expect(testContext.smsGateway.messages).toEqual([]);
  });

  it('reaches both the account holder and the first passenger', async () => {
    const {operator, departure} = await createBooking('+6281255500142');
    await postVoyageCancellation(operator, departure);

    await runQueuedJobs();

    const phones = testContext.smsGateway.messages.map(({phone}) => phone);
    expect(phones.sort()).toEqual([ACCOUNT_PHONE, '+6281255500142']);
  });

  it('is retried after the gateway fails', async () => {
    const {operator, departure} = await createBooking();
    await postVoyageCancellation(operator, departure);
    await runJobsDuringSmsOutage();

    await runJobsAndRetries();

    expect(testContext.smsGateway.messages).toHaveLength(1);
  });

  it('does not retry a delay after the voyage was cancelled', async () => {
    const {operator, departure} = await createBooking();
    await postVoyageDelay(operator, departure);
    await runJobsDuringSmsOutage();
    await postVoyageCancellation(operator, departure);

    await runJobsAndRetries();

    expect(testContext.smsGateway.messages).toMatchObject([
      {text: expect.stringContaining('is cancelled')},
    ]);
  });
});

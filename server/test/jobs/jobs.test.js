import {parseCrontab, runOnce} from 'graphile-worker';
import {describe, expect, it, onTestFinished} from 'vitest';
import {enqueueJobs} from '../../src/jobs/jobQueue.js';
import {buildWorkerOptions, startJobRunner} from '../../src/jobs/jobRunner.js';
import {createTaskList, CRONTAB} from '../../src/jobs/taskList.js';
import {insertDeparture, insertTraveller} from '../support/factories.js';
import {fetchWeather} from '../support/forecasts.js';
import {
  fetchBooking,
  fetchNotifications,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createPendingPayment,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {dumpDatabase} from '../support/storedData.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs, setUpTestServer} from '../support/testServer.js';
import {searchDepartures} from '../support/voyageRequests.js';

setUpTestServer();

const addScheduledJob = taskName =>
  testContext.db.query('SELECT FROM graphile_worker.add_job($1)', [taskName]);

async function runTask(taskName, {elapsedHours}) {
  testContext.clock.advanceTime(elapsedHours, 'hours');
  await addScheduledJob(taskName);
  await runQueuedJobs();
}

describe('job runner', () => {
  it('schedules every task that no service enqueues', () => {
    const scheduledNames = parseCrontab(CRONTAB).map(({task}) => task);

    expect(
      [...scheduledNames, 'sendBookingSms', 'refundCardPayment'].sort(),
    ).toEqual(Object.keys(createTaskList(testContext)).sort());
  });

  it('fetches forecasts at start-up', async () => {
    const runner = await startJobRunner(testContext);
    onTestFinished(() => runner.stop());

    await expect
      .poll(fetchWeather, {timeout: 20_000})
      .toMatchObject({isStale: false, isIncomplete: false});
  });

  it('runs expiry before an earlier SMS backlog', async () => {
    const taskNames = [];
    const recordTask = (payload, {job}) => {
      taskNames.push(job.task_identifier);
    };
    await enqueueJobs(testContext.db, 'sendBookingSms', [{payload: {}}]);
    await addScheduledJob('expireBookings');

    await runOnce({
      ...buildWorkerOptions(testContext),
      concurrency: 1,
      taskList: {sendBookingSms: recordTask, expireBookings: recordTask},
    });

    expect(taskNames).toEqual(['expireBookings', 'sendBookingSms']);
  });
});

describe('scheduled tasks', () => {
  it.each([
    ['expireBookings', 'booking_expired', createUnpaidBooking, 1],
    ['notifyOverdueReviews', 'receipt_overdue', createBookingUnderReview, 25],
    ['sendTripReminders', 'trip_reminder', createCardPaidBooking, 32],
  ])(
    '%s sends %s',
    async (taskName, expectedKind, createBooking, elapsedHours) => {
      const {traveller, operator} = await createBooking();

      await runTask(taskName, {elapsedHours});

      const inboxes = await Promise.all(
        [traveller, operator].map(fetchNotifications),
      );
      expect(inboxes.flat().map(({kind}) => kind)).toContain(expectedKind);
    },
  );

  it('expireBookings queues a second pass within the minute', async () => {
    await runTask('expireBookings', {elapsedHours: 0});

    const {rows} = await testContext.db.query(
      `SELECT task_identifier FROM graphile_worker.jobs WHERE run_at < now() + interval '1 minute'`,
    );
    expect(rows).toEqual([{task_identifier: 'expireBookings'}]);
  });

  it('reconcileCardPayments confirms a capture whose notification was lost', async () => {
    const {traveller, booking, payment} = await createPendingPayment('card');
    testContext.paymentGateway.setCharge(payment.id, 'paid');

    await runTask('reconcileCardPayments', {elapsedHours: 0.25});

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('markVoyagesDeparted changes the status', async () => {
    await insertDeparture();

    await runTask('markVoyagesDeparted', {elapsedHours: 48});

    expect(await searchDepartures()).toMatchObject({
      items: [{status: 'departed'}],
    });
  });

  it('eraseDeletedProfiles erases the phone', async () => {
    const traveller = await insertTraveller();
    await requestAs(traveller).post('/me/deletion');

    await runTask('eraseDeletedProfiles', {elapsedHours: 24});

    expect(await dumpDatabase()).not.toContain(traveller.phone);
  });

  it('deleteExpiredCredentials deletes an expired session', async () => {
    await insertTraveller();

    await runTask('deleteExpiredCredentials', {elapsedHours: 91 * 24});

    expect(await testContext.db.query('SELECT FROM sessions')).toMatchObject({
      rowCount: 0,
    });
  });
});

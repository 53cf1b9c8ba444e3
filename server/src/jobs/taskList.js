import {deleteExpiredCredentials} from '../modules/auth/sessionService.js';
import {expireBookings} from '../modules/bookings/cancellationService.js';
import {eraseDeletedProfiles} from '../modules/deletion/deletionService.js';
import {markVoyagesDeparted} from '../modules/departures/voyageStatusService.js';
import {sendBookingSms} from '../modules/notifications/bookingSmsService.js';
import {sendTripReminders} from '../modules/notifications/reminderService.js';
import {
  reconcileCardPayments,
  refundCardPayment,
} from '../modules/payments/cardService.js';
import {notifyOverdueReviews} from '../modules/payments/reviewService.js';
import {refreshForecasts} from '../modules/weather/weatherService.js';
import {unlockAbandonedJobs} from './jobQueue.js';

const SECOND_EXPIRY_PASS_DELAY_MS = 30_000;

/** The schedule, in UTC. 11:00 UTC is 18:00 WIB. */
export const CRONTAB = `
* * * * * expireBookings ?max=1
* * * * * markVoyagesDeparted ?max=1
* * * * * notifyOverdueReviews ?max=1
* * * * * reconcileCardPayments ?max=1
* * * * * unlockAbandonedJobs ?max=1
5 * * * * refreshForecasts ?max=1
0 11-15 * * * sendTripReminders ?max=3
0 19 * * * eraseDeletedProfiles ?fill=1d
0 20 * * * deleteExpiredCredentials ?fill=1d
`;

/** Returns the job handlers by task name. */
export function createTaskList(context) {
  return {
    async expireBookings(payload, helpers) {
      // Cron runs once a minute; a second pass keeps expiry within 60 s of expiresAt.
      if (!payload.isSecondPass) {
        const runAt = new Date(Date.now() + SECOND_EXPIRY_PASS_DELAY_MS);
        await helpers.addJob(
          'expireBookings',
          {isSecondPass: true},
          {runAt, maxAttempts: 1},
        );
      }
      await expireBookings(context);
    },
    markVoyagesDeparted: () => markVoyagesDeparted(context),
    notifyOverdueReviews: () => notifyOverdueReviews(context),
    reconcileCardPayments: () => reconcileCardPayments(context),
    // The queue runs on real time, not on the business clock.
    unlockAbandonedJobs: () => unlockAbandonedJobs(context.db, new Date()),
    refreshForecasts: () => refreshForecasts(context),
    sendTripReminders: () => sendTripReminders(context),
    eraseDeletedProfiles: () => eraseDeletedProfiles(context),
    deleteExpiredCredentials: () => deleteExpiredCredentials(context),
    sendBookingSms: payload => sendBookingSms(context, payload),
    refundCardPayment: ({refundId}, {job}) =>
      refundCardPayment(context, {
        refundId,
        isLastAttempt: job.attempts >= job.max_attempts,
      }),
  };
}

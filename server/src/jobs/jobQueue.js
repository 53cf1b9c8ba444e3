import sql from 'sql-template-tag';
import {queryRows} from '../db/query.js';
import {addTime} from '../lib/wibTime.js';

// With the queue's exponential backoff, 12 attempts span about 16 hours.
const MAX_ATTEMPT_COUNT = 12;
// Scheduled jobs have priority 0 and run first, so an SMS backlog cannot delay expiry.
const QUEUED_JOB_PRIORITY = 1;
// Far above the timeouts of the gateway calls that an SMS or a refund job makes.
const ABANDONED_JOB_AGE_MINUTES = 2;

/**
 * Adds retried jobs. In a transaction, they exist only if that transaction commits.
 * @param {string} taskName A key of `createTaskList`.
 * @param {{payload: object, jobKey?: string}[]} jobs A payload stays in the database if every
 *   attempt fails. A job replaces an unfinished one that has the same `jobKey`.
 */
export async function enqueueJobs(db, taskName, jobs) {
  const jobSpecs = jobs.map(({payload, jobKey}) => ({
    identifier: taskName,
    payload,
    job_key: jobKey,
    max_attempts: MAX_ATTEMPT_COUNT,
    priority: QUEUED_JOB_PRIORITY,
  }));
  await queryRows(
    db,
    sql`
      SELECT FROM graphile_worker.add_jobs(ARRAY(
        SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)})))`,
  );
}

/**
 * Returns to the queue the jobs of an instance that died while it ran a job of `enqueueJobs`.
 * graphile-worker itself keeps them locked for 4 hours.
 */
export async function unlockAbandonedJobs(db, now) {
  await queryRows(
    db,
    sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
      WHERE priority = ${QUEUED_JOB_PRIORITY}
        AND locked_at < ${addTime(now, -ABANDONED_JOB_AGE_MINUTES, 'minutes')}`,
  );
}

/** Deletes the waiting and failed jobs that have one of `jobKeys`. */
export async function removeJobs(db, jobKeys) {
  await queryRows(
    db,
    sql`SELECT FROM unnest(${jobKeys}::text[]) AS job_key, graphile_worker.remove_job(job_key)`,
  );
}

import sql from 'sql-template-tag';
import {queryRows} from '../db/query.js';

// With the queue's exponential backoff, 12 attempts span about 16 hours.
const MAX_ATTEMPT_COUNT = 12;
// Scheduled jobs have priority 0 and run first, so an SMS backlog cannot delay expiry.
const QUEUED_JOB_PRIORITY = 1;

/**
 * Adds a retried job. In a transaction, the job exists only if that transaction commits.
 * @param {string} taskName A key of `createTaskList`.
 * @param {object} payload Stays in the database if every attempt fails.
 * @param {string} [jobKey] The job replaces an unfinished one that has the same key.
 */
export async function enqueueJob(db, taskName, payload, jobKey) {
  await queryRows(
    db,
    sql`SELECT id FROM graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey},
      max_attempts => ${MAX_ATTEMPT_COUNT}, priority => ${QUEUED_JOB_PRIORITY})`,
  );
}

/** Deletes the waiting and failed jobs that have one of `jobKeys`. */
export async function removeJobs(db, jobKeys) {
  await queryRows(
    db,
    sql`SELECT FROM unnest(${jobKeys}::text[]) AS job_key, graphile_worker.remove_job(job_key)`,
  );
}

import sql from 'sql-template-tag';
import {queryRows} from '../db/query.js';

// With the queue's exponential backoff, 12 attempts span about 16 hours.
const MAX_ATTEMPT_COUNT = 12;

/**
 * Adds a retried job. In a transaction, the job exists only if that transaction commits.
 * @param {string} taskName A key of `createTaskList`.
 * @param {object} payload Must not hold personal data: a failed job is kept.
 */
export async function enqueueJob(db, taskName, payload) {
  await queryRows(
    db,
    sql`SELECT id FROM graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT})`,
  );
}

import {expect} from 'vitest';
import {runTransaction} from '../../src/db/transaction.js';
import {testContext} from '../support/testContext.js';

const POLL_OPTIONS = {interval: 10, timeout: 20_000};

async function countBlockedQueries() {
  const {rowCount} = await testContext.db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Makes the transactions of several requests overlap in a known order. It locks one row,
 * sends each request once the previous one is blocked, and then releases the row.
 *
 * @param {'bookings' | 'departures'} tableName
 * @param {{id: string}} row
 * @param {(() => PromiseLike<object>)[]} requestSenders
 * @returns {Promise<object[]>} The responses, in the order of `requestSenders`.
 */
export async function sendUnderContention(tableName, row, requestSenders) {
  const pendingResponses = [];
  await runTransaction(testContext, async ({db}) => {
    await db.query(`SELECT FROM ${tableName} WHERE id = $1 FOR NO KEY UPDATE`, [
      row.id,
    ]);
    for (const sendRequest of requestSenders) {
      pendingResponses.push(Promise.resolve(sendRequest()));
      await expect
        .poll(countBlockedQueries, POLL_OPTIONS)
        .toBe(pendingResponses.length);
    }
  });
  return Promise.all(pendingResponses);
}

/** Maps each response to `ok` or to its problem code. A deadlock gives `internal_error`. */
export const listOutcomes = responses =>
  responses.map(({ok, body}) => (ok ? 'ok' : body.code));

/** Thrown when a row changed between its unlocked read and its lock. */
export class StaleReadError extends Error {}

/**
 * Runs `work` in one transaction, and again from the start after a StaleReadError.
 * `work` receives the context with `db` bound to the transaction, and with
 * `runAfterCommit(callback)`.
 *
 * Lock in this order, with FOR NO KEY UPDATE: profile, departures (by ID) or tour,
 * bookings (by ID), payment, refund, ticket.
 *
 * @template Result
 * @param {(transaction: object) => Promise<Result>} work
 * @returns {Promise<Result>}
 */
export async function runTransaction(context, work) {
  try {
    return await attemptTransaction(context, work);
  } catch (error) {
    if (error instanceof StaleReadError) {
      return runTransaction(context, work);
    }
    throw error;
  }
}

async function attemptTransaction(context, work) {
  const client = await context.db.connect();
  const commitCallbacks = [];
  const runAfterCommit = callback => commitCallbacks.push(callback);
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await work({...context, db: client, runAfterCommit});
    await client.query('COMMIT');
    commitCallbacks.forEach(callback => callback());
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

import pg from 'pg';
import {describeError} from '../lib/errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
export const MAX_CONNECTION_COUNT = 10;
const {DATE, INT8, NUMERIC, TIMESTAMPTZ} = pg.types.builtins;

// Rows hold JSON values. Every bigint and numeric is a count or a rupiah sum,
// far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, text => text);
types.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** Creates a connection pool that replaces dropped connections. */
export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    types,
  });
  // An unhandled error event would end the process. The affected query rejects.
  const logConnectionError = error =>
    logger.warn(describeError(error), 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/**
 * Runs `work` on a connection of its own.
 * @throws {Error} Names the address, without the password, when it cannot connect.
 */
export async function runWithClient(databaseUrl, work) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  await client.connect().catch(error => {
    throw new Error(
      `cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}); check DATABASE_URL`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

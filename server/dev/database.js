import pg from 'pg';
import {loadEnvironment} from '../src/config.js';
import {migrateDatabase} from '../src/db/migrate.js';
import {runWithClient} from '../src/db/pool.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/layar_bawean';

/** Returns the URL of the development database, or of a sibling whose name ends in `nameSuffix`. */
export function getDatabaseUrl(nameSuffix = '') {
  const url = new URL(loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += nameSuffix;
  return url.href;
}

function runWithMaintenanceClient(databaseUrl, work) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  return runWithClient(url.href, client => work(client, databaseName));
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl) {
  await runWithMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const {rowCount} = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
  await migrateDatabase(databaseUrl);
}

/** Drops the database if it exists. */
export async function dropDatabase(databaseUrl) {
  await runWithMaintenanceClient(databaseUrl, (client, databaseName) =>
    client.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
    ),
  );
}

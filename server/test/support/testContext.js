import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {getDatabaseUrl} from '../../dev/database.js';
import {buildDevConfig} from '../../dev/devConfig.js';

/**
 * The context of the server under test: `db`, `clock`, `config` and the gateways.
 * The server tests and the end-to-end tests both fill it, so they share factories and requests.
 */
export const testContext = {};

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Returns a configuration with its own database, port and upload directory. */
export async function buildTestConfig(databaseSuffix) {
  return buildDevConfig({
    databaseUrl: getDatabaseUrl(databaseSuffix),
    host: '127.0.0.1',
    port: await findFreePort(),
    uploadDirectory: await mkdtemp(path.join(tmpdir(), 'layar-uploads-')),
  });
}

/** Deletes every row, job and upload. */
export async function clearStoredData() {
  const {db, config} = testContext;
  const {rows} = await db.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  // complete_jobs skips a locked job, such as one that a killed process held.
  await db.query(
    'SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs))',
  );
  // One statement, so that foreign keys are checked after all tables are empty.
  const deletions = rows.map(
    ({tablename}) => `deleted_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await db.query(
    `WITH ${deletions.join(', ')} SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`,
  );
  await rm(config.uploadDirectory, {recursive: true, force: true});
}

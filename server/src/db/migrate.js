import {fileURLToPath} from 'node:url';
import {runMigrations as migrateJobQueue} from 'graphile-worker';
import {runner as runMigrations} from 'node-pg-migrate';
import {runWithClient} from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/**
 * Applies the pending migrations of the app and of the job queue.
 * @returns {Promise<string[]>} The names of the app migrations that were applied.
 */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runWithClient(databaseUrl, dbClient =>
    runMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {},
    }),
  );
  await migrateJobQueue({connectionString: databaseUrl});
  return migrations.map(migration => migration.name);
}

import {constants} from 'node:fs';
import {access, mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import {runWithClient} from '../db/pool.js';

const UNDEFINED_TABLE = '42P01';

async function listAppliedMigrations(client) {
  try {
    const {rows} = await client.query('SELECT name FROM migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  }
}

/** Fails when the database is unreachable or lacks a migration of this release. */
export async function assertDatabaseMigrated(databaseUrl) {
  const appliedNames = await runWithClient(databaseUrl, listAppliedMigrations);
  const fileNames = await readdir(new URL('../../migrations', import.meta.url));
  const pendingNames = fileNames
    .map(fileName => path.parse(fileName).name)
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `pending migrations: ${pendingNames.join(', ')}; run npm run migrate`,
    );
  }
}

/** Fails at start-up instead of at a traveller's first receipt. */
export async function assertUploadDirectoryWritable(uploadDirectory) {
  try {
    await mkdir(uploadDirectory, {recursive: true});
    await access(uploadDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(
      `cannot write to ${uploadDirectory} (${error.code}); check UPLOAD_DIRECTORY`,
    );
  }
}

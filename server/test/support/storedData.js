import {mkdir, readdir} from 'node:fs/promises';
import {testContext} from './testContext.js';

/** Returns every row of every table, the job queue's included, as one text. */
export async function dumpDatabase() {
  const {rows: tables} = await testContext.db.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const {rows} = await testContext.db.query(
    tables
      .map(
        ({name}) =>
          `SELECT to_json(stored)::text AS json FROM ${name} AS stored`,
      )
      .join(' UNION ALL '),
  );
  return rows.map(row => row.json).join('\n');
}

/** Returns the names of the files in the upload directory, at any depth. */
export async function listUploadedFiles() {
  const {uploadDirectory} = testContext.config;
  await mkdir(uploadDirectory, {recursive: true});
  const entries = await readdir(uploadDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

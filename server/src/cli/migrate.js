import {loadEnvironment, readDatabaseUrl} from '../config.js';
import {migrateDatabase} from '../db/migrate.js';
import {runCommand} from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(
    readDatabaseUrl(loadEnvironment()),
  );
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});

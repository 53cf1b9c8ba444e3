import {loadEnvironment, readDatabaseUrl} from '../config.js';
import {runWithClient} from '../db/pool.js';
import {setProfileRole} from '../modules/profiles/profileService.js';
import {runCommand} from './runCommand.js';

await runCommand(async () => {
  const [role, ...phoneParts] = process.argv.slice(2);
  if (phoneParts.length === 0) {
    throw new Error(
      'missing argument; usage: npm run operator:grant|operator:revoke -- <phone>',
    );
  }
  const profile = await runWithClient(readDatabaseUrl(loadEnvironment()), db =>
    setProfileRole({db}, {phone: phoneParts.join(' '), role}),
  );
  console.log(`${profile.phone} has role=${profile.role}`);
});

import {fileURLToPath} from 'node:url';
import {runCommand} from '../src/cli/runCommand.js';
import {loadEnvironment} from '../src/config.js';
import {stopOnSignals} from '../src/server.js';
import {getDatabaseUrl, prepareDatabase} from './database.js';
import {buildDevConfig} from './devConfig.js';
import {startDevServer} from './devServer.js';
import {FakeSmsGateway} from './FakeSmsGateway.js';
import {insertSampleDepartures} from './sampleData/sampleDepartures.js';
import {insertSampleListings} from './sampleData/sampleListings.js';
import {insertTestLogins, TEST_LOGINS} from './sampleData/testLogins.js';
import {StubWeatherGateway} from './StubWeatherGateway.js';

const SAMPLE_REFILL_INTERVAL_MS = 3_600_000;

await runCommand(async () => {
  const {HOST = '127.0.0.1', PORT = 3000} = loadEnvironment();
  const config = buildDevConfig({
    databaseUrl: getDatabaseUrl(),
    host: HOST,
    port: Number(PORT),
    uploadDirectory: fileURLToPath(new URL('../uploads', import.meta.url)),
  });
  await prepareDatabase(config.databaseUrl);

  const smsGateway = new FakeSmsGateway({
    onMessage: ({phone, text}) => console.log(`SMS to ${phone}: ${text}`),
  });
  const {context, stopServer} = await startDevServer({
    config,
    smsGateway,
    weatherGateway: new StubWeatherGateway(),
  });
  await insertTestLogins(context);
  await insertSampleDepartures(context);
  await insertSampleListings(context);
  setInterval(
    () => insertSampleDepartures(context),
    SAMPLE_REFILL_INTERVAL_MS,
  ).unref();

  console.log(
    `API ready at ${config.publicUrl}. Sign-in codes are printed here. Test logins:`,
  );
  TEST_LOGINS.forEach(({phone, name, role}) =>
    console.log(`  ${phone}  ${name} (${role})`),
  );
  await stopOnSignals(stopServer);
});

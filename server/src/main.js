import pino from 'pino';
import {createApp} from './app.js';
import {runCommand} from './cli/runCommand.js';
import {
  assertDatabaseMigrated,
  assertUploadDirectoryWritable,
} from './cli/startupChecks.js';
import {loadEnvironment, readConfig} from './config.js';
import {createContext} from './context.js';
import {createBmkgGateway} from './gateways/bmkgGateway.js';
import {createKannelGateway} from './gateways/kannelGateway.js';
import {createMidtransGateway} from './gateways/midtransGateway.js';
import {startServer, stopOnSignals} from './server.js';

await runCommand(async () => {
  const config = readConfig(loadEnvironment());
  await assertDatabaseMigrated(config.databaseUrl);
  await assertUploadDirectoryWritable(config.uploadDirectory);

  const context = createContext({
    config,
    clock: {getCurrentTime: () => new Date()},
    logger: pino({level: config.logLevel}),
    smsGateway: createKannelGateway(config.kannel),
    paymentGateway: createMidtransGateway(config.midtrans),
    weatherGateway: createBmkgGateway({
      ...config.bmkg,
      contactUrl: config.publicUrl,
    }),
  });
  const stopServer = await startServer(context, createApp(context));
  context.logger.info({host: config.host, port: config.port}, 'listening');
  await stopOnSignals(stopServer);
});

import pino from 'pino';
import supertest from 'supertest';
import {onTestFinished} from 'vitest';
import {createApp} from '../../src/app.js';
import {createContext} from '../../src/context.js';
import {startHttpServer} from './httpStub.js';
import {testContext} from './testContext.js';

/**
 * Runs another instance of the app, with its own pool, until the calling test ends.
 * It shares the database, clock and gateways of the first one, and records its log.
 * @param {object} [configOverrides]
 */
export async function startSecondInstance(configOverrides) {
  const {config, clock, smsGateway, paymentGateway, weatherGateway} =
    testContext;
  const logLines = [];
  const context = createContext({
    config: {...config, ...configOverrides},
    logger: pino({level: 'debug'}, {write: line => logLines.push(line)}),
    clock,
    smsGateway,
    paymentGateway,
    weatherGateway,
  });
  onTestFinished(() => context.db.end());
  const {baseUrl, requests} = await startHttpServer(createApp(context));
  return {
    context,
    baseUrl,
    requests,
    logLines,
    agent: supertest.agent(baseUrl),
  };
}

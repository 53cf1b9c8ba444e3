import {test as baseTest, expect} from '@playwright/test';
import {dropDatabase, prepareDatabase} from '../../server/dev/database.js';
import {startDevServer} from '../../server/dev/devServer.js';
import {FakeSmsGateway} from '../../server/dev/FakeSmsGateway.js';
import {findInvariantViolations} from '../../server/test/support/invariants.js';
import {
  buildTestConfig,
  clearStoredData,
  testContext,
} from '../../server/test/support/testContext.js';
import {AppDriver} from './AppDriver.js';
import {loadTranslator} from './translations.js';

/** Sunday 10 January, 06:12 WIB. The server's clock runs on from here; the phone's is not changed. */
const START_TIME = '2027-01-09T23:12:00.000Z';

// A test stores the forecast that it needs, so the hourly job must store none.
const emptyWeatherGateway = {
  fetchForecast: () =>
    Promise.reject(new Error('no forecast in end-to-end tests')),
};

/** Each test gets the real server with an empty database, an `app` driver and the translator `t`. */
export const test = baseTest.extend({
  server: [
    async ({browserName}, use, {parallelIndex}) => {
      const config = await buildTestConfig(
        `_e2e_${browserName}_${parallelIndex}`,
      );
      await dropDatabase(config.databaseUrl);
      await prepareDatabase(config.databaseUrl);
      const {context, stopServer} = await startDevServer({
        config,
        smsGateway: new FakeSmsGateway(),
        weatherGateway: emptyWeatherGateway,
      });
      await use(Object.assign(testContext, context));
      await clearStoredData();
      await stopServer();
    },
    {scope: 'worker'},
  ],

  app: async ({page, server}, use) => {
    await clearStoredData();
    server.clock.setTime(START_TIME);
    server.smsGateway.messages = [];
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    // React logs an error that a ScreenErrorBoundary catches.
    page.on('console', message => {
      if (/^\w*Error: /.test(message.text())) {
        pageErrors.push(message.text());
      }
    });

    await use(new AppDriver(page));

    expect(pageErrors).toEqual([]);
    expect(await findInvariantViolations(server.db)).toEqual([]);
  },

  /** Another person's phone. It depends on `app`, which resets the server. */
  secondApp: async ({app, browser}, use) => {
    const context = await browser.newContext({
      viewport: app.page.viewportSize(),
    });
    await use(new AppDriver(await context.newPage()));
    await context.close();
  },

  t: async ({locale}, use) => use(await loadTranslator(locale)),
});

/** Returns the sign-in code in the latest SMS. */
export const getLatestSmsCode = () =>
  testContext.smsGateway.messages.at(-1).text.match(/\d{6}/)[0];

export {expect};

import {insertSampleListings} from '../../server/dev/sampleData/sampleListings.js';
import {
  buildPassengers,
  insertDeparture,
  insertTraveller,
} from '../../server/test/support/factories.js';
import {postVoyageCancellation} from '../../server/test/support/requests.js';
import {
  createConfirmedBooking,
  createUnpaidBooking,
} from '../../server/test/support/scenarios.js';
import {testContext} from '../../server/test/support/testContext.js';
import {storeSampleForecast} from '../support/forecasts.js';
import {test} from './fixtures.js';

test('home', async ({app, page, captureScreen}) => {
  await insertSampleListings(testContext);
  await storeSampleForecast();
  const departure = await insertDeparture({departAt: '2027-01-11T02:00:00Z'});
  const {traveller, operator} = await createConfirmedBooking({
    departure,
    passengers: buildPassengers(2),
  });
  await app.launchApp();
  await captureScreen('home-guest');

  await page.evaluate(() => localStorage.clear());
  await app.launchApp({user: traveller});
  await captureScreen('home');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 1_000);
  await captureScreen('home-destinations');

  await postVoyageCancellation(operator, departure);
  testContext.clock.advanceTime(7, 'hours');
  await app.restartApp();
  await captureScreen('home-cancelled-stale');
  await app.disconnectNetwork();
  await captureScreen('home-offline');
});

test('home with high waves and long names', async ({app, captureScreen}) => {
  await storeSampleForecast(periods =>
    periods.with(2, {...periods[2], waveMaxM: 4.2}),
  );
  const {traveller} = await createUnpaidBooking({
    traveller: await insertTraveller({
      name: 'Hj. Nurlailatulmukarromah Kusumawardhani',
    }),
    departure: await insertDeparture({
      vesselOrFlightNo: 'KMP Bahari Nusantara Sejahtera Abadi VIII',
    }),
    passengers: buildPassengers(10),
  });
  await app.launchApp({user: traveller});
  await captureScreen('home-high-waves');
});

test('home request states', async ({app, captureRequestStates}) => {
  await app.stallRequests('/');
  await app.launchApp({user: await insertTraveller()});
  await captureRequestStates('home', {pathPrefix: '/', openScreen: () => {}});
});

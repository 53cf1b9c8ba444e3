import {testContext} from '../../server/test/support/testContext.js';
import {storeSampleForecast} from '../support/forecasts.js';
import {test} from './fixtures.js';

test('weather', async ({app, t, captureScreen}) => {
  const openScreen = () => app.openScreen('Weather');
  await app.launchApp();
  await openScreen();
  await captureScreen('weather-empty');

  await storeSampleForecast();
  await app.restartApp();
  await openScreen();
  await app.getText(t('weather.chart.title')).waitFor();
  await captureScreen('weather');
  await app.getButton(new RegExp(`^${t('common.today')}`)).click();
  await app.getText(t('common.tomorrow')).scrollIntoViewIfNeeded();
  await captureScreen('weather-periods');

  await app.disconnectNetwork();
  await app.restartApp();
  await openScreen();
  await captureScreen('weather-offline');
});

test('weather request states', async ({app, captureRequestStates}) => {
  // Home requests the forecast at launch, which would put it in the cache.
  await app.stallRequests('/weather');
  await app.launchApp();
  await captureRequestStates('weather', {
    pathPrefix: '/weather',
    openScreen: () => app.openScreen('Weather'),
  });
});

test('weather with defects', async ({app, captureScreen}) => {
  await storeSampleForecast((periods, areaCode) =>
    areaCode === 'M.21'
      ? []
      : periods.slice(0, 10).with(6, {...periods[6], waveMaxM: 20.6}),
  );
  await app.launchApp();
  await app.openScreen('Weather');
  await captureScreen('weather-incomplete-outlier');

  testContext.clock.advanceTime(14, 'hours');
  await app.restartApp();
  await app.openScreen('Weather');
  await captureScreen('weather-stale');
});

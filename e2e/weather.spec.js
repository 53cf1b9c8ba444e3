import {insertDeparture} from '../server/test/support/factories.js';
import {buildPeriod, storeForecasts} from '../server/test/support/forecasts.js';
import {expect, test} from './support/fixtures.js';
import {storeSampleForecast} from './support/forecasts.js';

test('acceptance 10: a 2.8 m forecast shows the caution banner in ferry search', async ({
  app,
}) => {
  await storeForecasts(() => [buildPeriod({waveMaxM: 2.8})]);
  await app.launchApp();

  await app.getButton('Ferry').click();

  await expect(app.getByRole('heading', 'Ferry')).toBeVisible();
  await expect(app.getText('Waves up to 2.8 m on this day')).toBeVisible();
  await expect(app.getText(/^Sailings may be delayed/)).toBeVisible();
});

test('a 4.0 m forecast in one sea area shows the danger banner and allows booking', async ({
  app,
}) => {
  await storeForecasts(areaCode => [
    buildPeriod({waveMaxM: areaCode === 'M.21' ? 4 : 1}),
  ]);
  await insertDeparture({departAt: '2027-01-10T02:00:00Z'});
  await app.launchApp();

  await app.getButton('Ferry').click();

  await expect(
    app.getButton(/^Waves up to 4.0 m on this day.*Check with the operator/),
  ).toBeVisible();
  await expect(app.getButton('Book Executive 09:00')).toBeEnabled();
});

test('shows the cached forecast after an offline restart', async ({app}) => {
  await storeSampleForecast();
  await app.launchApp();
  await app.getText('Waves 0.8–1.4 m today').waitFor();

  await app.disconnectNetwork();
  await app.restartApp();
  await app.getText('Waves 0.8–1.4 m today').click();

  await expect(app.getByRole('img', /^Wave chart/)).toBeVisible();
  await expect(app.getText(/^Offline – last updated 06:1\d/)).toBeVisible();
});

import {insertSampleShuttleFares} from '../../server/dev/sampleData/sampleListings.js';
import {testContext} from '../../server/test/support/testContext.js';
import {test} from './fixtures.js';

test('shuttle', async ({app, t, captureScreen}) => {
  const openPicker = key => app.getButton(new RegExp(`^${t(key)}:`)).click();
  await insertSampleShuttleFares(testContext);
  await app.launchApp();
  await app.openScreen('Shuttle', {pax: 2});
  await captureScreen('shuttle-blank');
  await app.getButton(t('common.continue')).click();
  await captureScreen('shuttle-invalid');

  await openPicker('shuttle.zone');
  await captureScreen('shuttle-zones');
  await app.getByRole('radio', /^Tambak/).click();
  await app
    .getField(t('shuttle.addresses.pickup_from_port'))
    .fill('Jl. Raya Tambak 12');
  await openPicker('shuttle.pickup');
  await captureScreen('shuttle-pickup');
  await app.getByRole('radio', `${t('pickers.hour')} 08`).click();
  await app.getButton(t('common.done')).click();
  await captureScreen('shuttle-too-soon');
  await openPicker('shuttle.pickup');
  await app.getByRole('radio', `${t('pickers.hour')} 13`).click();
  await app.getButton(t('common.done')).click();
  await captureScreen('shuttle');

  await app.restartApp();
  await app.openScreen('Shuttle', {pax: 10, pickupAt: '2027-01-12T05:30:00Z'});
  await openPicker('shuttle.zone');
  await app.getByRole('radio', /^Pesisir Barat/).click();
  await app.getText(t('trip.vehicles.car')).scrollIntoViewIfNeeded();
  await captureScreen('shuttle-no-vehicle');
  await openPicker('shuttle.zone');
  await app.getByRole('radio', /^Bandara/).click();
  await app.disconnectNetwork();
  await app.getText(t('trip.vehicles.minibus')).scrollIntoViewIfNeeded();
  await captureScreen('shuttle-offline');
});

test('shuttle states', async ({app, captureScreen, captureRequestStates}) => {
  const openScreen = () => app.openScreen('Shuttle');
  await app.launchApp();
  await captureRequestStates('shuttle', {
    pathPrefix: '/shuttle-fares',
    openScreen,
  });
  await openScreen();
  await captureScreen('shuttle-empty');
});

import {insertSampleListings} from '../../server/dev/sampleData/sampleListings.js';
import {insertPlace} from '../../server/test/support/factories.js';
import {testContext} from '../../server/test/support/testContext.js';
import {test} from './fixtures.js';

test('explore', async ({app, t, captureScreen}) => {
  await insertSampleListings(testContext);
  await app.launchApp();
  await app.openTab(t('common.tabs.Explore'));

  const namesByKind = {
    destination: /^(Lake|Danau) Kastoba/,
    culinary: /^Kella celok/,
    hotel: /^Pondok Nyiur/,
  };
  for (const [kind, name] of Object.entries(namesByKind)) {
    await app.getByRole('radio', t(`explore.kinds.${kind}`)).click();
    await captureScreen(`explore-${kind}`);
    await app.getButton(name).click();
    await captureScreen(`place-${kind}`);
    await app.getButton(t('common.back')).click();
  }

  await app.getButton(t('explore.search')).click();
  await app.getField(t('explore.searchPlaceholder')).fill('pizza');
  await captureScreen('explore-search-empty');
  await app.getField(t('explore.searchPlaceholder')).fill('noko');
  await captureScreen('explore-search');
  await app.disconnectNetwork();
  await captureScreen('explore-offline');
});

test('explore without listings', async ({
  app,
  t,
  captureScreen,
  captureRequestStates,
}) => {
  const openScreen = () => app.openTab(t('common.tabs.Explore'));
  // Home requests the places at launch, which would put them in the cache.
  await app.stallRequests('/places');
  await app.launchApp();
  await captureRequestStates('explore', {pathPrefix: '/places', openScreen});
  await openScreen();
  await captureScreen('explore-empty');
});

test('explore with long text and no photo', async ({app, t, captureScreen}) => {
  await insertPlace({
    nameId: 'Kompleks Makam Sunan Maulana Malik Ibrahim dan Kampung Kemasan',
    nameEn: '',
    area: 'Desa Gapurosukolilo, Kecamatan Gresik, Kabupaten Gresik',
    priceHint: 'Gratis; parkir Rp5.000 untuk motor dan Rp10.000 untuk mobil',
    lat: -7.1606,
    lng: 112.6562,
  });
  await app.launchApp();
  await app.openTab(t('common.tabs.Explore'));
  await captureScreen('explore-long-text');
  await app.getButton(/^Kompleks/).click();
  await captureScreen('place-outside-island');
});

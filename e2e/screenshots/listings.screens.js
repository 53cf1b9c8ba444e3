import {insertSampleListings} from '../../server/dev/sampleData/sampleListings.js';
import {
  buildImage,
  insertOperator,
  insertTour,
} from '../../server/test/support/factories.js';
import {testContext} from '../../server/test/support/testContext.js';
import {test} from './fixtures.js';

async function openSampleListings(app, category) {
  await insertSampleListings(testContext);
  await insertTour({
    titleId:
      'Jelajah lengkap tiga hari dua malam keliling Pulau Bawean dan Noko Selayar',
    titleEn: '',
    active: false,
  });
  await app.launchApp({user: await insertOperator()});
  await app.openScreen('Listings', {category});
}

test('tour listings', async ({app, t, captureScreen}) => {
  await openSampleListings(app, 'tour');
  await captureScreen('listings-tours');
  await app.getButton(/Gili Noko/).click();
  await captureScreen('listings-tour-form');
  await app.getField(t('listings.fields.durationHours')).fill('0');
  await app.getButton(t('common.save')).click();
  await captureScreen('listings-tour-invalid');
  await app.getField(t('listings.fields.durationHours')).fill('8');
  await app.getText(t('listings.hints.included')).scrollIntoViewIfNeeded();
  await captureScreen('listings-tour-itinerary');

  const image = await buildImage({color: '#D9A441'});
  await app.failRequests('/photos');
  await app.pickImage(t('imagePicker.photos'), image);
  await app.getButton(t('common.retry')).waitFor();
  await app.stallRequests('/photos');
  await app.pickImage(t('imagePicker.photos'), image);
  await app.getByRole('progressbar').scrollIntoViewIfNeeded();
  await captureScreen('listings-photo-uploads');
  await app.getButton(t('common.back')).click();
  await captureScreen('listings-discard');
});

test('place listings', async ({app, t, captureScreen}) => {
  await openSampleListings(app, 'hotel');
  await captureScreen('listings-hotels');
  await app.getButton(/^Pondok Nyiur/).click();
  await app.getByRole('switch').click();
  await captureScreen('listings-hotel-form');
  await app.getText(t('explore.map.credit')).scrollIntoViewIfNeeded();
  await captureScreen('listings-hotel-location');
  await app.getField(t('listings.fields.lat')).fill('5,8456');
  await app.disconnectNetwork();
  await captureScreen('listings-hotel-far-offline');
});

test('shuttle fare listings', async ({app, t, captureScreen}) => {
  await openSampleListings(app, 'tour');
  await app.getByRole('radio', t('listings.categories.shuttle.label')).click();
  await captureScreen('listings-fares');
  await app.getButton(t('listings.categories.shuttle.add')).click();
  await app.getByRole('radio', 'Pesisir Barat').click();
  await app.getField(t('listings.fields.seats')).fill('4');
  await app.getField(t('listings.fields.ridePrice')).fill('150.000');
  await app.getButton(t('common.save')).click();
  await app.getText(t('errors.duplicate_shuttle_fare')).waitFor();
  await captureScreen('listings-fare-refused');
});

test('listing states', async ({app, captureScreen, captureRequestStates}) => {
  const openScreen = () => app.openScreen('Listings');
  await app.launchApp({user: await insertOperator()});
  await captureRequestStates('listings', {
    pathPrefix: '/operator/listings',
    openScreen,
  });
  await openScreen();
  await captureScreen('listings-empty');
});

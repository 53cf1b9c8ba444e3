import {insertSampleListings} from '../../server/dev/sampleData/sampleListings.js';
import {listTours} from '../../server/src/modules/tours/tourService.js';
import {
  insertTour,
  insertTraveller,
} from '../../server/test/support/factories.js';
import {postBooking} from '../../server/test/support/requests.js';
import {testContext} from '../../server/test/support/testContext.js';
import {test} from './fixtures.js';

test('tours', async ({app, t, captureScreen}) => {
  await insertSampleListings(testContext);
  const [tour] = await listTours(testContext);
  await postBooking(await insertTraveller(), {
    tour,
    serviceDate: '2027-01-12',
    pax: tour.maxParticipants,
  });
  await app.launchApp();
  await app.openScreen('TourList');
  await captureScreen('tour-list');

  await app.getButton(/Gili Noko/).click();
  await app
    .getButton(t('pickers.increase', {label: t('tours.participants')}))
    .click();
  await captureScreen('tour-detail');
  await app.getByRole('radio', /12 Jan 2027/).click();
  await app.getText(t('tours.full')).scrollIntoViewIfNeeded();
  await captureScreen('tour-full');
  await app.getText(/^(Local guide|Pemandu lokal)$/).scrollIntoViewIfNeeded();
  await captureScreen('tour-itinerary');
  await app.stallRequests('/tours/');
  await app.getByRole('radio', /15 Jan 2027/).click();
  await captureScreen('tour-availability-loading');
  await app.failRequests('/tours/');
  await app.getByRole('radio', /14 Jan 2027/).click();
  await captureScreen('tour-availability-error');
  await app.disconnectNetwork();
  await app.getByRole('radio', /13 Jan 2027/).click();
  await captureScreen('tour-offline');
  await app.getButton(t('common.back')).click();
  await captureScreen('tour-list-offline');
});

test('tour states', async ({app, captureScreen, captureRequestStates}) => {
  const openScreen = () => app.openScreen('TourList');
  await app.launchApp();
  await captureRequestStates('tour-list', {pathPrefix: '/tours', openScreen});
  await openScreen();
  await captureScreen('tour-list-empty');

  const tour = await insertTour({
    titleId:
      'Jelajah lengkap tiga hari dua malam keliling Pulau Bawean, Gili Noko, dan Noko Selayar',
    titleEn: '',
    durationHours: 60,
    priceIdr: 12_500_000,
  });
  await app.openScreen('TourDetail', {tour});
  await captureScreen('tour-long-title');
});

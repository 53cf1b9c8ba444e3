import {
  insertDeparture,
  insertOperator,
  insertVoyage,
} from '../../server/test/support/factories.js';
import {postVoyageCancellation} from '../../server/test/support/requests.js';
import {storeSampleForecast} from '../support/forecasts.js';
import {test} from './fixtures.js';

test('search', async ({app, t, captureScreen, captureRequestStates}) => {
  await storeSampleForecast();
  await insertVoyage({
    classes: [
      {class: 'economy', fareIdr: 90_000, capacity: 0},
      {class: 'executive', fareIdr: 150_000, capacity: 84},
      {class: 'vip', fareIdr: 210_000, capacity: 1},
    ],
  });
  const nightFerry = await insertDeparture({
    vesselOrFlightNo: 'Nusa Samudra',
    departAt: '2027-01-12T14:00:00Z',
    arriveAt: '2027-01-12T23:00:00Z',
  });
  await postVoyageCancellation(await insertOperator(), nightFerry);
  await insertDeparture({
    mode: 'flight',
    carrier: 'Camar Air',
    vesselOrFlightNo: 'CM 210',
    mainlandTerminal: 'surabaya',
    departAt: '2027-01-10T00:00:00Z',
    arriveAt: '2027-01-10T00:52:00Z',
  });
  const openScreen = () =>
    app.openScreen('DepartureSearch', {
      mode: 'ferry',
      date: '2027-01-12',
      pax: 2,
    });
  await app.launchApp();
  await captureRequestStates('search', {pathPrefix: '/departures', openScreen});

  await openScreen();
  await captureScreen('search');
  await app.getButton(`${t('common.book')} VIP 09:00`).click();
  await captureScreen('search-too-few-seats');
  await app.getButton(t('search.chooseAnother')).click();
  await app.getButton(t('trip.passengerCount', {count: 2})).click();
  await captureScreen('search-passenger-count');
  await app.getButton(t('common.done')).click();
  await app.getButton(t('pickers.date')).click();
  await captureScreen('search-calendar');
  await app.getButton(/ 11 Jan 2027/).click();
  await captureScreen('search-empty');

  await app.restartApp();
  await app.openScreen('DepartureSearch', {mode: 'flight'});
  await captureScreen('search-flight-sales-closed');
  await app.disconnectNetwork();
  await app.restartApp();
  await openScreen();
  await captureScreen('search-offline');
});

test('search wave banners', async ({app, captureScreen}) => {
  await storeSampleForecast();
  const departureTimes = {
    calm: '2027-01-11T02:00:00Z',
    'danger-overnight': '2027-01-12T16:00:00Z',
    'no-forecast': '2027-01-14T02:00:00Z',
  };
  await app.launchApp();
  for (const [state, departAt] of Object.entries(departureTimes)) {
    await insertDeparture({departAt});
    await app.restartApp();
    await app.openScreen('DepartureSearch', {
      mode: 'ferry',
      date: departAt.slice(0, 10),
    });
    await captureScreen(`search-waves-${state}`);
  }
});

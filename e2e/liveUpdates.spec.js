import {
  insertDeparture,
  insertOperator,
} from '../server/test/support/factories.js';
import {postVoyageCancellation} from '../server/test/support/requests.js';
import {createUnpaidBooking} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';

let departure;

test.beforeEach(async ({app}) => {
  departure = await insertDeparture({capacity: 50});
  await app.launchApp();
  await app.openScreen('DepartureSearch', {mode: 'ferry', date: '2027-01-12'});
  await app.getText('50 seats left').waitFor();
});

test("an open search shows another traveller's booking", async ({app}) => {
  await createUnpaidBooking({departure, pax: 2});

  await expect(app.getText('48 seats left')).toBeVisible();
});

test('an open search shows a cancellation', async ({app}) => {
  await postVoyageCancellation(await insertOperator(), departure);

  await expect(app.getText('Cancelled because of high waves.')).toBeVisible();
});

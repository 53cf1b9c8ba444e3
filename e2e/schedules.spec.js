import {
  insertDeparture,
  insertOperator,
} from '../server/test/support/factories.js';
import {
  countNotifications,
  fetchBooking,
  postVoyageDelay,
} from '../server/test/support/requests.js';
import {createConfirmedBooking} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';
import {pickDate, pickTime} from './support/operatorSteps.js';

test('a guest finds a recurring overnight sailing that an operator created', async ({
  app,
  t,
  secondApp,
}) => {
  await app.launchApp({user: await insertOperator()});
  await app.openScreen('OperatorHome');
  await app.getButton(/^Schedules/).click();
  await app.getButton('Add departures').click();

  await app.getField('Shipping company').fill('Pelayaran Nusa');
  await app.getField('Vessel name').fill('Nusa Samudra');
  await pickTime({app, t}, 'Departure time', '21:00');
  await pickTime({app, t}, 'Arrival time', '06:00');
  await app.getByRole('checkbox', 'Economy').click();
  await app.getField('Economy fare').fill('76.000');
  await app.getField('Economy seats').fill('200');
  await app.getByRole('switch', /^Repeat weekly/).click();
  await app.getByRole('checkbox', 'Tue').click();
  await app.getByRole('checkbox', 'Fri').click();
  await pickDate({app}, 'Until', '31 Jan 2027');
  await app.getButton('Preview dates').click();
  await app.getButton('Add 6 departures').click();

  await expect(app.getText('Nusa Samudra')).toBeVisible();
  await expect(app.getByRole('radio', 'Tue 12 Jan 2027')).toBeChecked();
  await secondApp.launchApp();
  await secondApp.openScreen('DepartureSearch', {
    mode: 'ferry',
    date: '2027-01-29',
  });
  await expect(secondApp.getButton('Book Economy 21:00')).toBeEnabled();
  await expect(secondApp.getText('Rp76,000')).toBeVisible();
  await expect(secondApp.getText(/^9 h/)).toBeVisible();
});

test('delays a sailing to a new time and notifies its traveller', async ({
  app,
  t,
}) => {
  const {operator, traveller, departure, booking} =
    await createConfirmedBooking();
  await app.launchApp({user: operator});
  await app.openScreen('Voyage', {voyageId: departure.voyageId});

  await app.getButton('Delay departure').click();
  await pickTime({app, t}, 'Departure time', '13:00');
  await app.getButton('Announce delay').click();

  await expect(app.getText('Delayed because of high waves.')).toBeVisible();
  expect((await fetchBooking(traveller, booking)).startAt).toBe(
    '2027-01-12T06:00:00.000Z',
  );
  expect(await countNotifications(traveller, 'voyage_delayed')).toBe(1);
});

test('returns a sailing without a time to schedule', async ({app, t}) => {
  const operator = await insertOperator();
  const departure = await insertDeparture();
  await postVoyageDelay(operator, departure);
  await app.launchApp({user: operator});
  await app.openScreen('Voyage', {voyageId: departure.voyageId});

  await app.getButton('Return to schedule').click();
  await pickDate({app}, 'Departure date', '14 Jan 2027');
  await pickTime({app, t}, 'Departure time', '08:00');
  await app.getButton('Confirm this time').click();

  await expect(app.getText('On schedule')).toBeVisible();
  await expect(
    app.getText('Bahari Lestari · Thu 14 Jan · 08:00 WIB'),
  ).toBeVisible();
});

test('cancels a paid sailing after stating the money owed', async ({app}) => {
  const {operator, traveller, booking} = await createConfirmedBooking();
  await app.launchApp({user: operator});
  await app.openScreen('Schedules', {date: '2027-01-12'});

  await app.getButton(/^Bahari Lestari/).click();
  await app.getButton('Cancel departure').click();
  await app.getButton('Continue').click();
  await app.getText(/^Cancels 1 booking; Rp305,000 will be owed/).waitFor();
  await app.getButton('Yes, cancel it').click();

  await expect(app.getText('Cancelled because of high waves.')).toBeVisible();
  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'cancelled',
    refunds: [{status: 'unclaimed', amountIdr: 305_000}],
  });
});

test('edits the fare of a sailing', async ({app}) => {
  const {voyageId} = await insertDeparture({fareIdr: 150_000});
  await app.launchApp({user: await insertOperator()});
  await app.openScreen('Voyage', {voyageId});

  await app.getButton('Edit departure').click();
  await app.getField('Executive fare').fill('Rp 175000');
  await app.getButton('Save').click();

  await expect(app.getText('Rp175,000')).toBeVisible();
});

test('deletes an unbooked sailing', async ({app}) => {
  await insertDeparture();
  await app.launchApp({user: await insertOperator()});
  await app.openScreen('Schedules', {date: '2027-01-12'});

  await app.getButton(/^Bahari Lestari/).click();
  await app.getButton('Delete departure').click();
  await app.getButton('Delete').click();

  await expect(app.getText('No departures on this day')).toBeVisible();
});

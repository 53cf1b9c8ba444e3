import {
  insertDeparture,
  insertTraveller,
} from '../server/test/support/factories.js';
import {buildPeriod, storeForecasts} from '../server/test/support/forecasts.js';
import {
  getSeatsLeft,
  readBody,
  requestAsGuest,
} from '../server/test/support/requests.js';
import {
  createConfirmedBooking,
  createUnpaidBooking,
} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';

test('acceptance 2: shows "No trips yet" and Book to a new user', async ({
  app,
}) => {
  await app.launchApp({user: await insertTraveller()});

  await app.openTab('Bookings');

  await expect(app.getText('No trips yet')).toBeVisible();
  await expect(app.getButton('Book')).toBeVisible();
});

test('acceptance 5: shows an unpaid booking as expired after 31 minutes, and releases its seats', async ({
  app,
}) => {
  const departure = await insertDeparture({capacity: 10});
  const {traveller} = await createUnpaidBooking({departure, pax: 2});
  await app.launchApp({user: traveller});
  await app.openTab('Bookings');
  await app.getButton(/Awaiting payment/).waitFor();

  await readBody(
    requestAsGuest().post('/dev/clock').send({advanceMinutes: 31}),
  );
  await app.getByRole('radio', 'Past').click();

  await expect(app.getButton(/Gresik to Bawean.*Expired/)).toBeVisible();
  expect(await getSeatsLeft(departure)).toBe(10);
});

test('releases the seats when the traveller cancels an unpaid booking', async ({
  app,
}) => {
  const departure = await insertDeparture({capacity: 10});
  const {traveller, booking} = await createUnpaidBooking({departure, pax: 2});
  await app.launchApp({user: traveller});
  await app.openScreen('BookingDetail', {bookingId: booking.id});

  await app.getButton('Cancel booking').click();
  await app.getButton('Yes, cancel it').click();

  await expect(app.getText('Cancelled')).toBeVisible();
  expect(await getSeatsLeft(departure)).toBe(10);
});

test('warns of the waves during the crossing, not of higher ones later that day', async ({
  app,
}) => {
  const {traveller, booking} = await createConfirmedBooking({
    departure: await insertDeparture({departAt: '2027-01-12T02:00:00.000Z'}),
  });
  await storeForecasts(() => [
    buildPeriod({validFrom: '2027-01-12T00:00:00.000Z', waveMaxM: 2.8}),
    buildPeriod({validFrom: '2027-01-12T06:00:00.000Z', waveMaxM: 4.2}),
  ]);
  await app.launchApp({user: traveller});

  await app.openScreen('BookingDetail', {bookingId: booking.id});

  await expect(app.getText(/^Waves up to 2\.8\sm/)).toBeVisible();
});

test('reaches Checkout for the return trip without retyping the passengers', async ({
  app,
}) => {
  const {traveller, booking} = await createConfirmedBooking({pax: 2});
  await insertDeparture({
    direction: 'to_mainland',
    departAt: '2027-01-13T03:00:00.000Z',
  });
  await app.launchApp({user: traveller});
  await app.openScreen('BookingDetail', {bookingId: booking.id});

  await app.getButton(/^Book the return trip/).click();
  await app.getButton('Book Executive 10:00').click();

  await expect(app.getText('Siti Rahmawati, Muhammad Ridwan')).toBeVisible();
  await expect(app.getButton('Pay Rp305,000')).toBeEnabled();
});

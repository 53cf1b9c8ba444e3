import {
  insertShuttleFare,
  insertTraveller,
} from '../server/test/support/factories.js';
import {fetchItems} from '../server/test/support/requests.js';
import {expect, test} from './support/fixtures.js';
import {fillRide} from './support/shuttleSteps.js';

test('acceptance 12: blocks a pickup 2 h from now and names the 3 h minimum', async ({
  app,
  server,
}) => {
  server.clock.setTime('2027-01-10T06:10:05+07:00');
  await insertShuttleFare({zone: 'Tambak'});
  await app.launchApp();

  await fillRide(app, {date: 'Sun 10 Jan 2027', hour: '08', minute: '10'});

  await expect(app.getByRole('alert')).toContainText(
    'Book at least 3 hours ahead: 09:15 WIB or later.',
  );
  await expect(app.getButton('Continue')).toBeDisabled();
});

test('books a minibus for 2 passengers at Rp355,000', async ({app}) => {
  await insertShuttleFare({vehicle: 'car', priceIdr: 175_000});
  await insertShuttleFare({vehicle: 'minibus', seats: 12, priceIdr: 350_000});
  const traveller = await insertTraveller();
  await app.launchApp({user: traveller});
  await fillRide(app, {date: 'Tue 12 Jan 2027', hour: '06', minute: '30'});
  await app.getButton('Add: Passengers').click();
  await app.getByRole('radio', /^Minibus/).click();

  await app.getButton('Continue').click();
  await app.getButton('Pay Rp355,000').click();

  await expect
    .poll(() => fetchItems(traveller, '/bookings', {segment: 'upcoming'}))
    .toMatchObject([
      {
        shuttleDirection: 'pickup_from_port',
        pickupAt: '2027-01-11T23:30:00.000Z',
        pickupAddress: 'Jl. Raya Tambak 12',
        pax: 2,
        totalIdr: 355_000,
      },
    ]);
});

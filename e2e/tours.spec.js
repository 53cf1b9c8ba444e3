import {insertTour, insertTraveller} from '../server/test/support/factories.js';
import {fetchItems, postBooking} from '../server/test/support/requests.js';
import {expect, test} from './support/fixtures.js';

test('books a tour for 2 participants at Rp705,000', async ({app}) => {
  await insertTour({priceIdr: 350_000});
  const traveller = await insertTraveller();
  await app.launchApp({user: traveller});
  await app.getButton('Tour').click();
  await app.getButton(/Gili Noko snorkelling/).click();
  await app.getByRole('radio', 'Wed 13 Jan 2027').click();
  await app.getButton('Add: Participants').click();

  await app.getButton('Continue').click();
  await app.getButton('Pay Rp705,000').click();

  await expect
    .poll(() => fetchItems(traveller, '/bookings', {segment: 'upcoming'}))
    .toMatchObject([
      {type: 'tour', serviceDate: '2027-01-13', pax: 2, totalIdr: 705_000},
    ]);
});

test('blocks Continue on a full tour date', async ({app}) => {
  const tour = await insertTour({maxParticipants: 4});
  await postBooking(await insertTraveller(), {
    tour,
    serviceDate: '2027-01-12',
    pax: 4,
  });
  await app.launchApp();
  await app.openScreen('TourDetail', {tour});
  await app.getText('4 spots left on Mon 11 Jan').waitFor();

  await app.getByRole('radio', 'Tue 12 Jan 2027').click();

  await expect(app.getText(/^This date is fully booked/)).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
});

test('shows the cached tours after an offline restart', async ({app}) => {
  await insertTour({titleEn: 'Gili Noko snorkelling'});
  await app.launchApp();
  await app.openScreen('TourList');
  await app.getText('Gili Noko snorkelling').waitFor();

  await app.disconnectNetwork();
  await app.restartApp();
  await app.openScreen('TourList');

  await expect(app.getText(/^Offline – last updated/)).toBeVisible();
  await expect(app.getText('Gili Noko snorkelling')).toBeVisible();
});

import {insertDeparture} from '../server/test/support/factories.js';
import {
  fetchItems,
  getSeatsLeft,
  postRefundCompletion,
  readBody,
} from '../server/test/support/requests.js';
import {
  createRefundableBooking,
  createUnpaidBooking,
} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';

async function openRebooking(app, traveller) {
  await app.launchApp({user: traveller});
  await app.openTab('Bookings');
  await app.getButton(/Move or refund/).click();
}

test('moves a cancelled trip to a chosen sailing in three taps from Bookings', async ({
  app,
}) => {
  const {traveller} = await createRefundableBooking({pax: 2});
  await insertDeparture({departAt: '2027-01-14T02:00:00Z'});
  const laterDeparture = await insertDeparture({
    departAt: '2027-01-15T02:00:00Z',
    capacity: 10,
  });

  await openRebooking(app, traveller);
  await app.getByRole('radio', /^Fri 15 Jan/).click();
  await app.getButton('Move my trip to Fri 15 Jan').click();

  await expect(app.getButton(/Fri 15 Jan.*Confirmed.*E-ticket/)).toBeVisible();
  expect(await getSeatsLeft(laterDeparture)).toBe(8);
});

test('keeps the refund on offer when the last sailing sells out before the move', async ({
  app,
}) => {
  const {traveller} = await createRefundableBooking({pax: 2});
  const departure = await insertDeparture({
    departAt: '2027-01-14T02:00:00Z',
    capacity: 2,
  });
  await app.stallRequests('/events');
  await openRebooking(app, traveller);
  await app.getByRole('radio', /^Thu 14 Jan/).waitFor();
  await createUnpaidBooking({departure, pax: 2});

  await app.getButton('Move my trip to Thu 14 Jan').click();

  await expect(
    app.getText('The last seats have just been taken.'),
  ).toBeVisible();
  await expect(app.getText('No departure has enough seats yet')).toBeVisible();
  await expect(app.getButton('Refund Rp305,000 instead')).toBeEnabled();
});

test('follows a refund from its request to its completion', async ({app}) => {
  const {traveller, operator, refund} = await createRefundableBooking();
  await openRebooking(app, traveller);

  await app.getButton('Refund Rp305,000 instead').click();
  await app.getField('Bank').fill('Bank Contoh');
  await app.getField('Account number').fill('0123-4567 89');
  await app.getField('Account holder').fill('Siti Rahmawati');
  await app.getButton('Request Rp305,000').click();

  await expect(app.getText('Waiting for the bank transfer')).toBeVisible();
  const [queueItem] = await fetchItems(operator, '/operator/refunds', {
    status: 'requested',
  });
  expect(queueItem.refund.bankAccount.accountNumber).toBe('0123456789');

  await readBody(postRefundCompletion(operator, refund, 'TRX-2001'));

  await expect(app.getText('Refunded')).toBeVisible();
  await expect(app.getText('Bank reference TRX-2001')).toBeVisible();
});

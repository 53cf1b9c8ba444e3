import {buildImage, insertDeparture} from '../server/test/support/factories.js';
import {fetchBooking, fetchItems} from '../server/test/support/requests.js';
import {createUnpaidBooking} from '../server/test/support/scenarios.js';
import {chooseCardOutcome, openCheckout} from './support/checkoutSteps.js';
import {expect, test} from './support/fixtures.js';

async function openUnpaidBooking(app, routeName, launchOptions) {
  const {traveller, booking} = await createUnpaidBooking();
  await app.launchApp({user: traveller, ...launchOptions});
  await app.openScreen(routeName, {bookingId: booking.id});
  return {traveller, booking};
}

async function payByCard(app, outcome) {
  await app.getByRole('radio', /^Pay by card/).click();
  await app.getButton(/^Pay Rp/).click();
  await chooseCardOutcome(app, outcome);
}

test('books a ferry and sends a receipt from a file', async ({app, t}) => {
  await insertDeparture();
  const traveller = await openCheckout({app, t});

  await app.getButton('Pay Rp305,000').click();
  await app.pickImage('Choose a file', await buildImage());
  await app.getButton('Send receipt').click();

  await expect(app.getText('Your receipt is under review')).toBeVisible();
  expect(await fetchItems(traveller, '/bookings')).toMatchObject([
    {status: 'under_review', totalIdr: 305_000},
  ]);
});

test('sends a receipt from the camera', async ({app}) => {
  await openUnpaidBooking(app, 'BankTransfer');

  await app.getButton('Camera').click();
  await app.getButton('Take photo').click();
  await app.getButton('Send receipt').click();

  await expect(app.getText('Your receipt is under review')).toBeVisible();
});

test('falls back to a file when the camera is denied', async ({app}) => {
  await openUnpaidBooking(app, 'BankTransfer', {deniedPermissions: ['camera']});

  await app.getButton('Camera').click();
  await app.getText(/^We need the camera/).waitFor();
  await app.pickImage('Choose a file', await buildImage());
  await app.getButton('Send receipt').click();

  await expect(app.getText('Your receipt is under review')).toBeVisible();
});

test('shows the account number after an offline restart', async ({app}) => {
  const {booking} = await openUnpaidBooking(app, 'BankTransfer');
  await app.getButton('Copy Account number').waitFor();

  await app.disconnectNetwork();
  await app.restartApp();
  await app.openScreen('BankTransfer', {bookingId: booking.id});

  await expect(app.getButton('Copy Account number')).toBeVisible();
});

test('books a flight and pays by card', async ({app, t}) => {
  await insertDeparture({
    mode: 'flight',
    mainlandTerminal: 'surabaya',
    fareIdr: 350_000,
  });
  const traveller = await openCheckout({app, t}, 'flight');

  await payByCard(app, 'Accept');

  await expect(app.getButton('View e-ticket')).toBeVisible();
  expect(await fetchItems(traveller, '/bookings')).toMatchObject([
    {type: 'flight', status: 'confirmed', totalIdr: 705_000},
  ]);
});

test('confirms when a second card is accepted after a decline', async ({
  app,
}) => {
  const {traveller, booking} = await openUnpaidBooking(app, 'PaymentStatus');
  await payByCard(app, 'Decline');
  await app.getText('Card payment failed').waitFor();

  await payByCard(app, 'Accept');

  await expect(app.getText('Paid and confirmed')).toBeVisible();
  expect(await fetchBooking(traveller, booking)).toMatchObject({
    payments: [{status: 'failed'}, {status: 'paid'}],
  });
});

test('shows pending with Retry 2 minutes after an abandoned card page', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openUnpaidBooking(app, 'PaymentStatus');
  await payByCard(app, 'Abandon');
  await app.getText('Checking your card payment').waitFor();

  await page.clock.fastForward('02:00');

  await expect(app.getText('Payment pending')).toBeVisible();
  await expect(app.getButton('Retry')).toBeEnabled();
});

test('scrolls a declined card into view on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 480});
  await openUnpaidBooking(app, 'PaymentStatus');

  await payByCard(app, 'Decline');

  await expect(app.getText('Card payment failed')).toBeInViewport();
});

test('switches to transfer after a declined card', async ({app}) => {
  await openUnpaidBooking(app, 'PaymentStatus');
  await payByCard(app, 'Decline');

  await app.getByRole('radio', /^Bank transfer/).click();
  await app.getButton('See transfer details').click();

  await expect(app.getButton('Copy Account number')).toBeVisible();
});

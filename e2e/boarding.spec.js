import {insertDeparture} from '../server/test/support/factories.js';
import {fetchBooking} from '../server/test/support/requests.js';
import {createConfirmedBooking} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';
import {setCodeInView, TODAY_DEPART_AT} from './support/operatorSteps.js';

async function createBookingForToday() {
  return createConfirmedBooking({
    departure: await insertDeparture({departAt: TODAY_DEPART_AT}),
  });
}

test('checks in a scanned ticket from the operator home, and counts it', async ({
  app,
}) => {
  const {operator, traveller, booking} = await createBookingForToday();
  await app.launchApp({user: operator});
  await app.openTab('Account');
  await app.getButton(/^Operator area/).click();
  await app.getButton('Check in passengers').click();

  await setCodeInView(app, booking.ticket.code);

  await expect(app.getText('Checked in · 2 people')).toBeVisible();
  await expect(app.getText('09:00 to Bawean · 2 of 2')).toBeVisible();
  expect((await fetchBooking(traveller, booking)).status).toBe('used');
});

test('acceptance 8: a second scan shows "Already checked in"', async ({
  app,
}) => {
  const {operator, booking} = await createBookingForToday();
  await app.page.clock.install();
  await app.launchApp({user: operator});
  await app.openScreen('CheckIn');
  await setCodeInView(app, booking.ticket.code);
  await app.getText('Checked in · 2 people').waitFor();
  await setCodeInView(app, null);
  await app.page.clock.runFor(3_000);

  await setCodeInView(app, booking.ticket.code);

  await expect(app.getText(/^Already checked in at 06:1\d$/)).toBeVisible();
});

test('checks in a typed code when the camera is denied', async ({app}) => {
  const {operator, booking} = await createBookingForToday();
  const code = booking.ticket.code.toLowerCase();
  await app.launchApp({user: operator, deniedPermissions: ['camera']});
  await app.openScreen('CheckIn');

  await app.getButton('Type a ticket code').click();
  await app
    .getField('Ticket code')
    .fill(`${code.slice(0, 5)}-${code.slice(5)} `);
  await app.getButton('Check in').click();

  await expect(app.getText('Checked in · 2 people')).toBeVisible();
});

test('reports a success on Retry when the first response was lost', async ({
  app,
}) => {
  const {operator, booking} = await createBookingForToday();
  await app.launchApp({user: operator});
  await app.openScreen('CheckIn');
  await app.page.route(
    '**/checkin',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await setCodeInView(app, booking.ticket.code);

  await app.getButton('Retry').click();

  await expect(app.getText('Checked in · 2 people')).toBeVisible();
});

test('checks in a whole booking from the manifest', async ({app}) => {
  const {operator, departure} = await createBookingForToday();
  await app.launchApp({user: operator});
  await app.openScreen('Manifest', {voyageId: departure.voyageId});

  await app.getButton('Check in Muhammad Ridwan').click();
  await app.getButton('Check in 2 passengers').click();

  await expect(app.getText('2 of 2 passengers checked in')).toBeVisible();
  await expect(app.getText(/^Checked in 06:1\d$/)).toHaveCount(2);
});

test('shows the first match when a scrolled manifest is searched', async ({
  app,
}) => {
  const {operator, departure} = await createConfirmedBooking({pax: 10});
  await app.launchApp({user: operator});
  await app.openScreen('Manifest', {voyageId: departure.voyageId});
  await app.getText('Siti Rahmawati').scrollIntoViewIfNeeded();

  await app.getField('Name, ID or reference').fill('3525');

  await expect(app.getText('Ahmad Fauzi')).toBeInViewport();
});

test('downloads the manifest as an XLSX file', async ({app}) => {
  const {operator, departure} = await createBookingForToday();
  await app.launchApp({user: operator});
  await app.openScreen('Manifest', {voyageId: departure.voyageId});
  const download = app.page.waitForEvent('download');

  await app.getButton('Export').click();

  expect((await download).suggestedFilename()).toBe(
    'manifest-2027-01-10-0900.xlsx',
  );
});

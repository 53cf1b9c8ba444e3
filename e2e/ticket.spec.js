import {
  postVoyageDelay,
  readBody,
  requestAs,
} from '../server/test/support/requests.js';
import {createConfirmedBooking} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';
import {decodeQrCode, getQrCode} from './support/qrCode.js';

async function openBookingList(app) {
  await app.openTab('Bookings');
  await app.getButton(/E-ticket/).waitFor();
}

async function openTicket(app) {
  await openBookingList(app);
  await app.getButton(/E-ticket/).click();
}

test('renders a QR code that decodes to the ticket code, with a four-module margin', async ({
  app,
}) => {
  const {traveller, booking} = await createConfirmedBooking();
  await app.launchApp({user: traveller});
  await openTicket(app);

  const {data, version, location} = await decodeQrCode(app);

  const {topLeftCorner, topRightCorner} = location;
  const moduleSize = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * version);
  expect(data).toBe(booking.ticket.code);
  expect(Math.round(topLeftCorner.x / moduleSize)).toBe(4);
});

test('acceptance 9: shows the QR code of an opened ticket after an offline restart', async ({
  app,
}) => {
  const {traveller} = await createConfirmedBooking();
  await app.launchApp({user: traveller});
  await openTicket(app);
  await getQrCode(app).waitFor();

  await app.disconnectNetwork();
  await app.restartApp();
  await openTicket(app);

  await expect(getQrCode(app)).toBeVisible();
  await expect(app.getText(/^Offline – last updated/)).toBeVisible();
});

test('shows a ticket offline that was never opened', async ({app}) => {
  const {traveller, booking} = await createConfirmedBooking();
  await app.launchApp({user: traveller});
  await openBookingList(app);

  await app.disconnectNetwork();
  await app.restartApp();
  await openTicket(app);

  expect((await decodeQrCode(app)).data).toBe(booking.ticket.code);
});

test('keeps the ticket reachable after the session is revoked', async ({
  app,
}) => {
  const {traveller} = await createConfirmedBooking();
  await app.launchApp({user: traveller});
  await openBookingList(app);

  await readBody(requestAs(traveller).post('/auth/sign-out'));
  await app.restartApp();
  await app.getText('What is your mobile number?').waitFor();
  await app.getButton('Back').click();
  await openTicket(app);

  await expect(getQrCode(app)).toBeVisible();
  await expect(app.getButton(/^Sign in again for updates/)).toBeVisible();
});

test('shows the new time on an open ticket when its sailing is delayed', async ({
  app,
}) => {
  const {traveller, operator, departure} = await createConfirmedBooking();
  await app.launchApp({user: traveller});
  await openTicket(app);

  await readBody(
    postVoyageDelay(operator, departure, {departAt: '2027-01-13T06:00:00Z'}),
  );

  await expect(app.getText('New time: Wed 13 Jan · 13:00 WIB')).toBeVisible();
  await expect(getQrCode(app)).toBeVisible();
});

import {
  buildPassenger,
  insertOperator,
} from '../server/test/support/factories.js';
import {
  fetchBooking,
  postOperatorCancellation,
  postRefundRequest,
} from '../server/test/support/requests.js';
import {
  createConfirmedBooking,
  createRefundableBooking,
  createUnpaidBooking,
  runExpiryAfter,
} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';
import {pickDate} from './support/operatorSteps.js';

async function openFromOperatorHome(app, operator, rowName) {
  await app.launchApp({user: operator});
  await app.openScreen('OperatorHome');
  await app.getButton(rowName).click();
}

async function openSearchResult(app, {operator, booking}, query) {
  await openFromOperatorHome(app, operator, /^Find a booking/);
  await app.getField('Reference, name or phone').fill(query);
  await app.getButton(new RegExp(booking.bookingReference)).click();
}

test('finds a paid booking by name, and cancels it with a refund', async ({
  app,
}) => {
  const scenario = await createConfirmedBooking({
    passengers: [buildPassenger({fullName: 'Nur’aini'})],
  });
  await openSearchResult(app, scenario, "nur'aini");

  await app.getButton('Cancel booking').click();
  await expect(
    app.getText('A refund of Rp155,000 will be owed.'),
  ).toBeVisible();
  await app.getField('Reason, shown to the traveller').fill('Asked by phone');
  await app.getButton('Yes, cancel it').click();

  await expect(app.getText('Cancelled')).toBeVisible();
  const {refunds} = await fetchBooking(scenario.traveller, scenario.booking);
  expect(refunds).toMatchObject([
    {amountIdr: 155_000, reason: 'booking_cancelled'},
  ]);
});

test('finds an expired booking by phone, and confirms it with a late transfer', async ({
  app,
}) => {
  const scenario = await createUnpaidBooking({
    passengers: [buildPassenger({phone: '+6281255500142'})],
  });
  await runExpiryAfter(31, 'minutes');
  await openSearchResult(app, scenario, '+62 812-5550-0142');

  await app.getButton(/^Record a late transfer/).click();
  await app.getField('Bank reference').fill('TRX-1001');
  await app.getButton('Record transfer').click();

  await expect(app.getText('Confirmed')).toBeVisible();
  await expect(app.getText(/Rp155,000 received/)).toBeVisible();
});

test('a refund that is requested for a traveller joins those to send', async ({
  app,
}) => {
  const {operator} = await createRefundableBooking();
  await openFromOperatorHome(app, operator, /^Refunds/);

  await app.getByRole('radio', 'Unclaimed').click();
  await app.getButton('Request for the traveller').click();
  await app.getField('Bank').fill('Bank Contoh');
  await app.getField('Account number').fill('9876-5432-10');
  await app.getField('Account holder').fill('Siti Rahmawati');
  await app.getButton('Request Rp305,000').click();
  await expect(app.getText('No unclaimed refunds')).toBeVisible();
  await app.getByRole('radio', 'To send').click();

  await expect(app.getText('9876 5432 10')).toBeVisible();
});

test('marks a refund as sent with the bank reference', async ({app}) => {
  const {operator, traveller, booking, refund} =
    await createRefundableBooking();
  await postRefundRequest(traveller, refund);
  await openFromOperatorHome(app, operator, /^Refunds/);

  await app.getButton('Mark as sent').click();
  await app.getField('Bank reference').fill('TRX-2001');
  await app.getButton('I have sent it').click();

  await expect(app.getText('No refunds to send')).toBeVisible();
  const {refunds} = await fetchBooking(traveller, booking);
  expect(refunds).toMatchObject([
    {status: 'completed', bankReference: 'TRX-2001'},
  ]);
});

test('reports a cancelled booking as received and outstanding, not as refunded', async ({
  app,
}) => {
  const {operator, booking} = await createConfirmedBooking();
  await postOperatorCancellation(operator, booking);

  await openFromOperatorHome(app, operator, /^Sales report/);

  const expectedFigures = [
    'Received: Rp305,000',
    'Bank transfer: Rp305,000',
    'Ferry: Rp305,000',
    'Refunds outstanding: Rp305,000',
    'Refunds completed: Rp0',
  ];
  for (const figure of expectedFigures) {
    await expect(app.getByRole('group', figure)).toBeVisible();
  }
});

test('exports a custom range from an empty database', async ({app, page}) => {
  await openFromOperatorHome(app, await insertOperator(), /^Sales report/);
  await app.getByRole('radio', 'Other dates').click();
  await pickDate({app}, 'From', '2 Jan 2027');

  const download = page.waitForEvent('download');
  await app.getButton('Export to Excel').click();

  expect((await download).suggestedFilename()).toBe(
    'sales-2027-01-02-2027-01-10.xlsx',
  );
});

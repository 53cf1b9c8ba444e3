/** Whole flows on two phones: `app` is the traveller's and `secondApp` the operator's. */
import {
  buildImage,
  buildPassengers,
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../server/test/support/factories.js';
import {createConfirmedBooking} from '../server/test/support/scenarios.js';
import {testContext} from '../server/test/support/testContext.js';
import {
  chooseCardOutcome,
  getPayButton,
  submitPassengers,
} from './support/checkoutSteps.js';
import {expect, getLatestSmsCode, test} from './support/fixtures.js';
import {setCodeInView, TODAY_DEPART_AT} from './support/operatorSteps.js';
import {decodeQrCode, getQrCode} from './support/qrCode.js';
import {fillRide} from './support/shuttleSteps.js';

test.slow();

test.beforeEach(async ({secondApp}) => {
  await secondApp.launchApp({user: await insertOperator()});
});

async function signUp(app) {
  await app.getField('Mobile number').fill('0812-5550-0142');
  await app.getButton('Send code').click();
  await app.getField('Six-digit code').waitFor();
  await app.getField('Six-digit code').fill(getLatestSmsCode());
  await app.getField('Your name').fill('Siti Rahmawati');
  await app.getButton('Continue').click();
}

async function payByCard({app, t}) {
  await app.getByRole('radio', /^Pay by card/).click();
  await getPayButton({app, t}).click();
  await chooseCardOutcome(app, 'Accept');
  await app.getButton(t('payment.openTicket')).click();
}

async function scanTicket({app, secondApp}) {
  const {data: code} = await decodeQrCode(app);
  await secondApp.openScreen('CheckIn');
  await setCodeInView(secondApp, code);
}

async function cancelPaidSailing({app, secondApp}) {
  const departure = await insertDeparture({departAt: TODAY_DEPART_AT});
  const {traveller} = await createConfirmedBooking({departure});
  await app.launchApp({user: traveller});
  await app.openTab('Bookings');

  await secondApp.openScreen('Voyage', {voyageId: departure.voyageId});
  await secondApp.getButton('Cancel departure').click();
  await secondApp.getButton('Continue').click();
  await secondApp.getButton('Yes, cancel it').click();
  await app.getButton(/Move or refund/).click();
}

test('acceptance 6: a new traveller books a ferry by transfer, is notified and checks in', async ({
  app,
  secondApp,
  page,
  t,
}) => {
  await insertDeparture({departAt: TODAY_DEPART_AT});
  await app.launchApp();

  await app.getButton('Ferry').click();
  await app.getButton('Book Executive 09:00').click();
  await signUp(app);
  await submitPassengers({app, t}, buildPassengers(1));
  await app.getButton('Pay Rp155,000').click();
  await app.pickImage('Photos', await buildImage());
  await app.getButton('Send receipt').click();
  await app.getText('Your receipt is under review').waitFor();
  await secondApp.openScreen('PaymentReview');
  await secondApp.getButton('Approve').click();
  await app.getButton(t('payment.openTicket')).click();

  await expect(app.getText('Confirmed')).toBeVisible();
  await expect(getQrCode(app)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.displayedNotifications))
    .toMatchObject([{title: 'Your e-ticket is ready'}]);

  await scanTicket({app, secondApp});

  await expect(secondApp.getText('Checked in · 1 person')).toBeVisible();
});

test('a flight is booked, paid and checked in', async ({app, secondApp, t}) => {
  await insertDeparture({
    mode: 'flight',
    class: 'economy',
    mainlandTerminal: 'surabaya',
    departAt: TODAY_DEPART_AT,
  });
  await app.launchApp({user: await insertTraveller()});

  await app.getButton('Flight').click();
  await app.getButton('Book Economy 09:00').click();
  await submitPassengers({app, t}, buildPassengers(1));
  await payByCard({app, t});
  await scanTicket({app, secondApp});

  await expect(secondApp.getText('Checked in · 1 person')).toBeVisible();
  await expect(secondApp.getText(/Surabaya to Bawean/)).toBeVisible();
});

test('a tour is booked, paid and checked in the next day', async ({
  app,
  secondApp,
  t,
}) => {
  await insertTour({titleEn: 'Gili Noko snorkelling'});
  await app.launchApp({user: await insertTraveller()});

  await app.getButton('Tour').click();
  await app.getButton(/Gili Noko snorkelling/).click();
  await app.getButton('Continue').click();
  await payByCard({app, t});
  testContext.clock.advanceTime(1, 'day');
  await scanTicket({app, secondApp});

  await expect(secondApp.getText('Checked in · 1 person')).toBeVisible();
  await expect(secondApp.getText(/Gili Noko snorkelling/)).toBeVisible();
});

test('a shuttle is booked, paid and checked in', async ({
  app,
  secondApp,
  t,
}) => {
  await insertShuttleFare({zone: 'Tambak'});
  await app.launchApp({user: await insertTraveller()});

  await fillRide(app, {date: 'Sun 10 Jan 2027', hour: '12', minute: '45'});
  await app.getButton('Continue').click();
  await payByCard({app, t});
  await scanTicket({app, secondApp});

  await expect(secondApp.getText('Checked in · 1 person')).toBeVisible();
  await expect(secondApp.getText(/Bawean port to Tambak/)).toBeVisible();
});

test('after a cancellation, a traveller rebooks and checks in', async ({
  app,
  secondApp,
}) => {
  await insertDeparture({departAt: '2027-01-10T14:00:00.000Z'});
  await cancelPaidSailing({app, secondApp});

  await app.getButton('Move my trip to Sun 10 Jan').click();
  await app.getButton(/E-ticket/).click();
  await scanTicket({app, secondApp});

  await expect(secondApp.getText('Checked in · 2 people')).toBeVisible();
  await expect(secondApp.getText(/21:00/)).toBeVisible();
});

test('after a cancellation, a traveller is refunded', async ({
  app,
  secondApp,
}) => {
  await cancelPaidSailing({app, secondApp});

  await app.getButton('Refund Rp305,000 instead').click();
  await app.getField('Bank').fill('Bank Contoh');
  await app.getField('Account number').fill('0123456789');
  await app.getField('Account holder').fill('Siti Rahmawati');
  await app.getButton('Request Rp305,000').click();
  await app.getText('Waiting for the bank transfer').waitFor();
  await secondApp.openScreen('Refunds');
  await secondApp.getButton('Mark as sent').click();
  await secondApp.getField('Bank reference').fill('TRX-2001');
  await secondApp.getButton('I have sent it').click();

  await expect(app.getText('Refunded')).toBeVisible();
});

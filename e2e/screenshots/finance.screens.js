import {ACCEPTED_CARD_NUMBER} from '../../server/dev/midtransSimulator/cardPage.js';
import {recordReversal} from '../../server/src/modules/payments/reversalService.js';
import {
  markProviderRefused,
  markRefundRequested,
} from '../../server/src/modules/refunds/refundRepository.js';
import {
  buildPassenger,
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
} from '../../server/test/support/factories.js';
import {
  fetchBooking,
  postRefundCompletion,
  postRefundRequest,
  postVoyageCancellation,
} from '../../server/test/support/requests.js';
import {
  createBookingUnderReview,
  createConfirmedBooking,
  createPendingPayment,
  createRefundableBooking,
} from '../../server/test/support/scenarios.js';
import {expect} from '../support/fixtures.js';
import {test} from './fixtures.js';

const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani binti Abdurrahman';

async function createSimulatedCardPayment(options) {
  const scenario = await createPendingPayment('card', options);
  await fetch(scenario.payment.paymentUrl, {
    method: 'POST',
    body: new URLSearchParams({cardNumber: ACCEPTED_CARD_NUMBER}),
  });
  return scenario;
}

test('finance: booking search and booking', async ({app, captureScreen, t}) => {
  const departure = await insertDeparture();
  const {booking: groupBooking} = await createBookingUnderReview({
    departure,
    pax: 10,
  });
  await createConfirmedBooking({
    departure,
    passengers: [buildPassenger({fullName: LONG_NAME})],
  });
  const {operator, booking} = await createConfirmedBooking({departure});
  const searchField = app.getField(t('finance.search.placeholder'));
  const result = app.getButton(new RegExp(booking.bookingReference));
  await app.launchApp({user: operator});
  await app.openScreen('BookingSearch');
  await captureScreen('booking-search-prompt');
  await searchField.fill('Zulkifli');
  await expect(app.getText(t('finance.search.noMatch.title'))).toBeVisible();
  await captureScreen('booking-search-empty');
  await searchField.fill('siti');
  await expect(result).toBeVisible();
  await captureScreen('booking-search');

  await result.click();
  await captureScreen('operator-booking');
  await app.getText(t('finance.transfer.title')).click();
  await captureScreen('operator-booking-transfer');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('bookings.cancel.action')).click();
  await app
    .getByRole('radio', t('finance.cancellation.reasons.travellerRequest'))
    .click();
  await captureScreen('operator-booking-cancellation');
  await app.getButton(t('bookings.cancel.confirm')).click();
  await expect(app.getButton(t('refund.claim'))).toBeVisible();
  await captureScreen('operator-booking-cancelled');
  await app.restartApp();
  await app.openScreen('OperatorBooking', {bookingId: groupBooking.id});
  await captureScreen('operator-booking-group');
});

test('finance: booking request states', async ({
  app,
  captureRequestStates,
  t,
}) => {
  const {operator, booking} = await createConfirmedBooking();
  await app.launchApp({user: operator});
  await captureRequestStates('booking-search', {
    pathPrefix: '/operator/bookings',
    openScreen: async () => {
      await app.openScreen('BookingSearch');
      await app.getField(t('finance.search.placeholder')).fill('siti');
    },
  });
  await captureRequestStates('operator-booking', {
    pathPrefix: '/operator/bookings',
    openScreen: () =>
      app.openScreen('OperatorBooking', {bookingId: booking.id}),
  });
});

test('finance: transfer refunds', async ({app, captureScreen, t}) => {
  const {operator, traveller, refund} = await createRefundableBooking();
  await postRefundRequest(traveller, refund);
  await createRefundableBooking({
    passengers: [buildPassenger({fullName: LONG_NAME})],
  });
  await app.launchApp({user: operator});
  await app.openScreen('Refunds');
  await captureScreen('refunds');
  await app.getButton(t('finance.refunds.markSent')).click();
  await captureScreen('refunds-completion');
  await app.getButton(t('common.close')).click();
  await app.getByRole('radio', t('finance.refunds.unclaimed.label')).click();
  await captureScreen('refunds-unclaimed');
});

test('finance: refused card refunds and chargebacks', async ({
  app,
  captureScreen,
  server,
  t,
}) => {
  const departure = await insertDeparture();
  for (const reversedIdr of [0, 305_000]) {
    const {payment} = await createSimulatedCardPayment({departure});
    await recordReversal(server, payment, {state: 'charged_back', reversedIdr});
  }
  const {operator, traveller, booking, payment} =
    await createSimulatedCardPayment({departure});
  await recordReversal(server, payment, {
    state: 'charged_back',
    reversedIdr: 100_000,
  });
  await postVoyageCancellation(operator, departure);
  const [refund] = (await fetchBooking(traveller, booking)).refunds;
  await markRefundRequested(server.db, refund.id, {
    now: server.clock.getCurrentTime(),
  });
  await markProviderRefused(server.db, refund.id);
  await app.launchApp({user: operator});
  await app.openScreen('Refunds');
  await captureScreen('refunds-refused');
  await app.getByRole('radio', t('finance.refunds.reversals.label')).click();
  await captureScreen('refunds-chargebacks');
});

test('finance: sales report', async ({app, captureScreen, server, t}) => {
  const departure = await insertDeparture({capacity: 1_000});
  const saleTimes = [
    ...Array.from({length: 47}, (_, index) => Date.UTC(2026, 0, 2 + index * 7)),
    ...Array.from({length: 40}, (_, index) =>
      Date.UTC(2026, 11, 1 + index, 23),
    ),
  ];
  for (const [index, time] of saleTimes.entries()) {
    server.clock.setTime(time);
    await createConfirmedBooking({departure, pax: 1 + ((index * 7) % 10)});
  }
  await createSimulatedCardPayment({tour: await insertTour()});
  await createConfirmedBooking({shuttleFare: await insertShuttleFare()});
  const flight = await insertDeparture({
    mode: 'flight',
    mainlandTerminal: 'surabaya',
    vesselOrFlightNo: 'CM 210',
    fareIdr: 325_000,
  });
  await createSimulatedCardPayment({departure: flight});
  const {operator, refund} = await createRefundableBooking({departure: flight});
  await postRefundRequest(operator, refund);
  await postRefundCompletion(operator, refund);
  await app.launchApp({user: operator});
  await app.openScreen('SalesReport');
  await captureScreen('sales');
  await app
    .getText(t('finance.report.outstandingHint'))
    .scrollIntoViewIfNeeded();
  await captureScreen('sales-totals');

  for (const preset of ['today', 'lastMonth', 'custom']) {
    await app.getByRole('radio', t(`finance.report.presets.${preset}`)).click();
    await captureScreen(`sales-${preset}`);
  }
  await app.getButton(new RegExp(`^${t('finance.report.from')}:`)).click();
  await app
    .getButton(t('pickers.previousMonth'))
    .click({clickCount: 11, delay: 50});
  await app.getButton(/^\w+ 1 Jan 2026$/).click();
  await app.getButton(t('finance.report.week.next')).scrollIntoViewIfNeeded();
  await captureScreen('sales-year');
});

const EMPTY_SCREENS = [
  {name: 'refunds', routeName: 'Refunds', pathPrefix: '/operator/refunds'},
  {name: 'sales', routeName: 'SalesReport', pathPrefix: '/reports'},
];

for (const {name, routeName, pathPrefix} of EMPTY_SCREENS) {
  test(`finance: ${name} without data`, async ({
    app,
    captureRequestStates,
    captureScreen,
  }) => {
    const openScreen = () => app.openScreen(routeName);
    await app.launchApp({user: await insertOperator()});
    await captureRequestStates(name, {pathPrefix, openScreen});
    await openScreen();
    await captureScreen(`${name}-empty`);
  });
}

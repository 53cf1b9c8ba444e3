import {
  buildPassengers,
  insertDeparture,
  insertShuttleFare,
  insertTour,
  insertTraveller,
} from '../../server/test/support/factories.js';
import {
  buildPeriod,
  storeForecasts,
} from '../../server/test/support/forecasts.js';
import {
  postCheckIn,
  postRefundCompletion,
  postReview,
  postVoyageCancellation,
  postVoyageDelay,
  requestAs,
} from '../../server/test/support/requests.js';
import {
  createBookingUnderReview,
  createConfirmedBooking,
  createPendingPayment,
  createRefundableBooking,
  createUnpaidBooking,
  runExpiryAfter,
} from '../../server/test/support/scenarios.js';
import {test as screenshotTest} from './fixtures.js';

const FLIGHT = {
  mode: 'flight',
  carrier: 'Camar Air',
  vesselOrFlightNo: 'CM 210',
  class: 'economy',
  mainlandTerminal: 'surabaya',
  departAt: '2027-01-13T00:00:00Z',
  arriveAt: '2027-01-13T00:52:00Z',
};
const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prawirodirdjo';

const test = screenshotTest.extend({
  /** Restarts the app on one screen of a scenario's booking, and captures it. */
  captureBooking: ({app, captureScreen}, use) =>
    use(async (name, routeName, {booking}) => {
      await app.restartApp();
      await app.openScreen(routeName, {bookingId: booking.id});
      await captureScreen(name);
    }),
});

const insertReturnSailing = (day, overrides) =>
  insertDeparture({
    direction: 'to_mainland',
    departAt: `2027-01-${day}T02:00:00Z`,
    ...overrides,
  });

test('booking list and detail', async ({
  app,
  t,
  captureScreen,
  captureBooking,
  captureRequestStates,
}) => {
  const expired = await createUnpaidBooking();
  const {traveller, operator} = expired;
  await runExpiryAfter(31, 'minutes');
  const confirmed = await createConfirmedBooking({traveller});
  const underReview = await createBookingUnderReview({
    traveller,
    shuttleFare: await insertShuttleFare(),
  });
  const unpaid = await createPendingPayment('transfer', {
    traveller,
    tour: await insertTour(),
    serviceDate: '2027-01-13',
  });
  const cancelled = await createRefundableBooking({
    traveller,
    departure: await insertReturnSailing(14),
  });
  const rejected = await createBookingUnderReview({
    traveller,
    departure: await insertDeparture(FLIGHT),
  });
  await postReview(operator, rejected.payment, {
    decision: 'reject',
    reason: 'Amount does not match',
    receivedIdr: 150_000,
  });
  await storeForecasts(() => [
    buildPeriod({validFrom: '2027-01-12T00:00:00.000Z', waveMaxM: 2.8}),
  ]);
  const openScreen = () => app.openTab(t('common.tabs.Bookings'));
  await app.stallRequests('/bookings');
  await app.launchApp({user: traveller});
  await captureRequestStates('bookings', {pathPrefix: '/bookings', openScreen});

  await openScreen();
  await captureScreen('bookings');
  await app.getByRole('radio', t('bookings.segments.past')).click();
  await captureScreen('bookings-past');

  await captureBooking('booking-detail', 'BookingDetail', confirmed);
  await app.getText(t('bookings.supportTitle')).scrollIntoViewIfNeeded();
  await captureScreen('booking-detail-end');
  await captureBooking('booking-detail-review', 'BookingDetail', underReview);
  await captureBooking('booking-detail-cancelled', 'BookingDetail', cancelled);
  await captureBooking('booking-detail-expired', 'BookingDetail', expired);
  await captureBooking('booking-detail-rejected', 'BookingDetail', rejected);
  await captureBooking('booking-detail-unpaid', 'BookingDetail', unpaid);
  await app.getButton(t('bookings.cancel.action')).click();
  await captureScreen('booking-detail-unpaid-dialog');

  await app.disconnectNetwork();
  await app.restartApp();
  await openScreen();
  await captureScreen('bookings-offline');
  await requestAs(traveller).post('/auth/sign-out');
  await app.restoreNetwork();
  await app.getButton(t('common.back')).click();
  await captureScreen('bookings-session-expired');
});

test('booking detail without a cached copy', async ({
  app,
  captureRequestStates,
}) => {
  const {traveller, booking} = await createConfirmedBooking();
  await app.stallRequests('/bookings');
  await app.launchApp({user: traveller});
  await captureRequestStates('booking-detail', {
    pathPrefix: '/bookings',
    openScreen: () => app.openScreen('BookingDetail', {bookingId: booking.id}),
  });
});

test('booking list without bookings', async ({app, t, captureScreen}) => {
  await app.launchApp({user: await insertTraveller()});
  await app.openTab(t('common.tabs.Bookings'));
  await captureScreen('bookings-empty');
});

test('booking list of a guest', async ({app, t, captureScreen}) => {
  await app.launchApp();
  await app.openTab(t('common.tabs.Bookings'));
  await captureScreen('bookings-guest');
});

test('ticket', async ({
  app,
  t,
  captureScreen,
  captureBooking,
  captureRequestStates,
}) => {
  const ferry = await createConfirmedBooking();
  const {traveller, operator} = ferry;
  const createTicket = options =>
    createConfirmedBooking({traveller, ...options});
  const tour = await createTicket({tour: await insertTour()});
  const shuttle = await createTicket({shuttleFare: await insertShuttleFare()});
  const [firstPassenger, ...otherPassengers] = buildPassengers(10);
  const flight = await createTicket({
    departure: await insertDeparture(FLIGHT),
    passengers: [{...firstPassenger, fullName: LONG_NAME}, ...otherPassengers],
  });
  const used = await createTicket({departure: await insertReturnSailing(10)});
  await postCheckIn(operator, {code: used.booking.ticket.code});
  const delayed = await createTicket({
    departure: await insertReturnSailing(14),
  });
  await postVoyageDelay(operator, delayed.departure, {
    departAt: '2027-01-14T06:00:00Z',
  });
  const postponed = await createTicket({
    departure: await insertReturnSailing(15),
  });
  await postVoyageDelay(operator, postponed.departure);
  const cancelled = await createTicket({
    departure: await insertReturnSailing(16),
  });
  await postVoyageCancellation(operator, cancelled.departure, {
    statusReason: 'high_waves',
    statusNote: 'The harbour master has closed the port until Sunday.',
  });
  const unpaid = await createUnpaidBooking({
    traveller,
    departure: ferry.departure,
  });
  await app.stallRequests('/bookings');
  await app.launchApp({user: traveller});
  await captureRequestStates('ticket', {
    pathPrefix: '/bookings',
    openScreen: () => app.openScreen('Ticket', {bookingId: ferry.booking.id}),
  });

  await captureBooking('ticket', 'Ticket', ferry);
  await captureBooking('ticket-tour', 'Ticket', tour);
  await captureBooking('ticket-shuttle', 'Ticket', shuttle);
  await captureBooking('ticket-used', 'Ticket', used);
  await captureBooking('ticket-delayed', 'Ticket', delayed);
  await captureBooking('ticket-time-unknown', 'Ticket', postponed);
  await captureBooking('ticket-cancelled', 'Ticket', cancelled);
  await captureBooking('ticket-not-issued', 'Ticket', unpaid);
  await captureBooking('ticket-flight', 'Ticket', flight);
  await app.disconnectNetwork();
  await app.getButton(t('bookings.detailTitle')).scrollIntoViewIfNeeded();
  await captureScreen('ticket-flight-offline');
});

test('rebooking and refund', async ({
  app,
  t,
  captureScreen,
  captureBooking,
  captureRequestStates,
}) => {
  const ferry = await createRefundableBooking({
    departure: await insertReturnSailing(14),
  });
  const {traveller, operator, booking, refund} = ferry;
  const flight = await createRefundableBooking({
    traveller,
    departure: await insertDeparture(FLIGHT),
  });
  await insertReturnSailing(16, {capacity: 112});
  await insertReturnSailing(17, {capacity: 160});
  await insertReturnSailing(19, {mainlandTerminal: 'paciran'});
  await app.launchApp({user: traveller});

  await captureBooking('rebooking-empty', 'Rebooking', flight);
  await captureRequestStates('rebooking', {
    pathPrefix: '/bookings',
    openScreen: () => app.openScreen('Rebooking', {bookingId: booking.id}),
  });
  await captureBooking('rebooking', 'Rebooking', ferry);

  const refundButton = app.getButton(/Rp305/);
  await refundButton.click();
  await captureScreen('refund-request');
  await refundButton.click();
  await captureScreen('refund-request-invalid');
  await app.getField(t('refund.bankName')).fill('Bank Contoh');
  await app.getField(t('refund.accountNumber')).fill('1234 5678 90');
  await app.getField(t('refund.accountHolder')).fill('Siti Rahmawati');
  await refundButton.click();
  await app.getText(t('refund.stages.requested')).waitFor();
  await captureScreen('refund-requested');
  await postRefundCompletion(operator, refund);
  await captureBooking('refund-completed', 'BookingDetail', ferry);
  await app.openScreen('RefundRequest', {refund: {...refund, method: 'card'}});
  await captureScreen('refund-request-card');
  await app.openScreen('RefundRequest', {
    refund: {
      ...refund,
      method: 'card',
      status: 'requested',
      isProviderRefused: true,
    },
  });
  await captureScreen('refund-request-card-refused');
});

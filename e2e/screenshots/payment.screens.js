import {insertDeparture} from '../../server/test/support/factories.js';
import {
  postLateTransfer,
  postOwnCancellation,
  postReview,
} from '../../server/test/support/requests.js';
import {
  createBookingUnderReview,
  createUnpaidBooking,
  runExpiryAfter,
} from '../../server/test/support/scenarios.js';
import {chooseCardOutcome, getPayButton} from '../support/checkoutSteps.js';
import {test} from './fixtures.js';

test('bank transfer', async ({app, t, captureScreen, captureRequestStates}) => {
  const {traveller, booking} = await createUnpaidBooking();
  const openScreen = () =>
    app.openScreen('BankTransfer', {bookingId: booking.id});
  await app.launchApp({user: traveller, deniedPermissions: ['photos']});
  await captureRequestStates('transfer', {pathPrefix: '/payments', openScreen});
  await openScreen();
  await captureScreen('transfer');
  await app.getButton(t('imagePicker.photos')).click();
  await app.getButton(t('imagePicker.file')).scrollIntoViewIfNeeded();
  await captureScreen('transfer-denied');
  await app.getButton(t('imagePicker.camera')).click();
  await app.getButton(t('imagePicker.capture')).click();
  await app.getButton(t('payment.receipt.change')).waitFor();
  await captureScreen('transfer-preview');
  await app.disconnectNetwork();
  await captureScreen('transfer-offline');
  await app.restoreNetwork();
  await app.failRequests('/payments');
  await app.getButton(t('payment.receipt.send')).click();
  await captureScreen('transfer-upload-error');
  await app.stallRequests('/payments');
  await app.getButton(t('common.retry')).click();
  await captureScreen('transfer-uploading');
});

test('card payment', async ({
  app,
  page,
  t,
  captureScreen,
  captureRequestStates,
}) => {
  const {traveller, booking} = await createUnpaidBooking();
  const openScreen = () =>
    app.openScreen('PaymentStatus', {bookingId: booking.id});
  const payButton = getPayButton({app, t});
  await page.clock.install();
  await app.stallRequests('/bookings');
  await app.launchApp({user: traveller});
  await captureRequestStates('payment', {pathPrefix: '/bookings', openScreen});
  await openScreen();
  await captureScreen('payment');
  await app.disconnectNetwork();
  await captureScreen('payment-offline');
  await app.restoreNetwork();

  await app.getText(t('checkout.methods.card.title')).click();
  await payButton.click();
  await chooseCardOutcome(app, 'Abandon');
  await captureScreen('payment-card-checking');
  await page.clock.fastForward('02:00');
  await captureScreen('payment-card-pending');
  await payButton.click();
  await chooseCardOutcome(app, 'Decline');
  await app.getText(t('payment.card.failed.title')).waitFor();
  await captureScreen('payment-card-failed');
  await payButton.click();
  await chooseCardOutcome(app, 'Accept');
  await app.getButton(t('payment.openTicket')).waitFor();
  await captureScreen('payment-paid');
});

test('payment outcomes', async ({app, captureScreen}) => {
  const underReview = await createBookingUnderReview();
  const {traveller, operator} = underReview;
  const departure = await insertDeparture({
    capacity: 2,
    vesselOrFlightNo: 'Nusa Samudra',
  });
  const options = {traveller, operator, departure};
  const rejected = await createBookingUnderReview(options);
  await postReview(operator, rejected.payment, {
    decision: 'reject',
    reason: 'Nominal tidak sesuai',
  });
  const cancelled = await createUnpaidBooking(options);
  await postOwnCancellation(traveller, cancelled.booking);
  const expired = await createUnpaidBooking(options);
  await runExpiryAfter(31, 'minutes');
  const late = await createUnpaidBooking(options);
  await runExpiryAfter(31, 'minutes');
  await createUnpaidBooking({departure});
  await postLateTransfer(operator, late.booking);
  const scenarios = {
    'under-review': underReview,
    rejected,
    cancelled,
    expired,
    late,
  };

  await app.launchApp({user: traveller});
  for (const [name, {booking}] of Object.entries(scenarios)) {
    await app.openScreen('PaymentStatus', {bookingId: booking.id});
    await captureScreen(`payment-${name}`);
  }
});

import {buildImage, insertDeparture} from '../server/test/support/factories.js';
import {fetchBooking} from '../server/test/support/requests.js';
import {createBookingUnderReview} from '../server/test/support/scenarios.js';
import {expect, test} from './support/fixtures.js';
import {TODAY_DEPART_AT} from './support/operatorSteps.js';

const REASON_LABEL = 'Reason, shown to the traveller';

async function openPaymentReview(app, operator) {
  await app.launchApp({user: operator});
  await app.openTab('Account');
  await app.getButton(/^Operator area/).click();
  await app.getButton(/^Payment review/).click();
  await expect(app.getButton('Open the receipt full screen')).toBeVisible();
}

const refetchBooking = ({traveller, booking}) =>
  fetchBooking(traveller, booking);

test('an approval confirms the booking and issues its ticket', async ({
  app,
}) => {
  const scenario = await createBookingUnderReview();
  await openPaymentReview(app, scenario.operator);

  await app.getButton('Approve').click();

  await expect(app.getText('Receipt approved')).toBeVisible();
  expect(await refetchBooking(scenario)).toMatchObject({
    status: 'confirmed',
    ticket: {code: expect.any(String)},
  });
});

test('acceptance 7: the traveller sees a rejected booking as cancelled, with the reason', async ({
  app,
  secondApp,
}) => {
  const {operator, traveller, booking} = await createBookingUnderReview();
  await secondApp.launchApp({user: traveller});
  await secondApp.openScreen('BookingDetail', {bookingId: booking.id});
  await expect(secondApp.getText('Under review').first()).toBeVisible();
  await openPaymentReview(app, operator);

  await app.getButton('Reject').click();
  await app.getField(REASON_LABEL).fill('amount mismatch');
  await app.getButton('Reject receipt').click();

  await expect(secondApp.getText('Cancelled')).toBeVisible();
  await expect(secondApp.getText('amount mismatch').first()).toBeInViewport();
});

test('a rejection refunds the money that did arrive', async ({app}) => {
  const scenario = await createBookingUnderReview();
  await openPaymentReview(app, scenario.operator);

  await app.getButton('Reject').click();
  await app.getByRole('radio', 'Wrong amount').click();
  await app.getField('Amount that arrived').fill('150.000');
  await app.getButton('Reject receipt').click();

  await expect(app.getText('Receipt rejected')).toBeVisible();
  expect(await refetchBooking(scenario)).toMatchObject({
    status: 'cancelled',
    payments: [{rejectReason: 'Wrong amount'}],
    refunds: [{amountIdr: 150_000, reason: 'receipt_rejected'}],
  });
});

test('an approval of Rp350,000 refunds the Rp45,000 above the total', async ({
  app,
}) => {
  const scenario = await createBookingUnderReview();
  await openPaymentReview(app, scenario.operator);

  await app.getButton('More money arrived?').click();
  await app.getField('Amount that arrived').fill('350000');
  await app.getButton('Approve this amount').click();

  await expect(app.getText('Receipt approved')).toBeVisible();
  expect(await refetchBooking(scenario)).toMatchObject({
    status: 'confirmed',
    refunds: [{amountIdr: 45_000, reason: 'overpayment'}],
  });
});

test('repeated taps on Approve leave the next receipt under review', async ({
  app,
  page,
}) => {
  const {operator} = await createBookingUnderReview({
    departure: await insertDeparture({departAt: TODAY_DEPART_AT}),
  });
  const nextScenario = await createBookingUnderReview({operator});
  await openPaymentReview(app, operator);
  await expect(app.getButton('Approve')).toBeEnabled();
  const {x, y, width, height} = await app.getButton('Approve').boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2, {
    clickCount: 8,
    delay: 100,
  });

  await app.getButton('Next receipt').click();
  await expect(app.getText('1 of 1 · most urgent first')).toBeVisible();
  expect((await refetchBooking(nextScenario)).status).toBe('under_review');
});

test('a more urgent receipt does not replace the one on screen', async ({
  app,
}) => {
  const {operator, booking} = await createBookingUnderReview();
  await openPaymentReview(app, operator);

  await createBookingUnderReview({
    operator,
    departure: await insertDeparture({departAt: TODAY_DEPART_AT}),
  });

  await expect(app.getText('2 of 2 · most urgent first')).toBeVisible();
  await expect(
    app.getText(new RegExp(`^${booking.bookingReference}`)),
  ).toBeVisible();
});

test('a long screenshot opens at the full width of the screen', async ({
  app,
  viewport,
}) => {
  const {operator} = await createBookingUnderReview({
    receiptBytes: await buildImage({width: 720, height: 7_200}),
  });
  await openPaymentReview(app, operator);

  await app.getButton('Open the receipt full screen').click();

  expect(
    await app.getByRole('img', 'Transfer receipt').boundingBox(),
  ).toMatchObject({width: viewport.width, height: viewport.width * 10});
});

test('dragging the rejection sheet down asks before it discards the reason', async ({
  app,
  page,
}) => {
  const {operator} = await createBookingUnderReview();
  await openPaymentReview(app, operator);
  await app.getButton('Reject').click();
  await app.getField(REASON_LABEL).fill('amount mismatch');
  // A mouse drag that selects text cancels the gesture.
  await page.addStyleTag({content: 'body {user-select: none}'});

  await page
    .getByTestId('DraggableIcon')
    .dragTo(app.getButton('Reject receipt'), {force: true});
  await app.getButton('Keep editing').click();

  await expect(app.getField(REASON_LABEL)).toHaveValue('amount mismatch');
});

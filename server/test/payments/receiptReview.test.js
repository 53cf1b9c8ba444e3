import {describe, expect, it} from 'vitest';
import {
  countNotifications,
  fetchBooking,
  postPayment,
  postReceipt,
  postReview,
  postVoyageCancellation,
  postVoyageDelay,
  readBody,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createConfirmedBooking,
  createPendingPayment,
  reportCharge,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const REJECTION = {decision: 'reject', reason: 'amount mismatch'};

describe('approval', () => {
  it('confirms the booking, issues a ticket and notifies the traveller', async () => {
    const {traveller, operator, booking, payment} =
      await createBookingUnderReview();

    await postReview(operator, payment, {decision: 'approve'});

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      payments: [{status: 'paid', receivedIdr: 305_000}],
      ticket: {checkedInAt: null},
    });
    expect(await countNotifications(traveller, 'booking_confirmed')).toBe(1);
  });

  it('refunds what was received above the total', async () => {
    const {traveller, operator, booking, payment} =
      await createBookingUnderReview();

    await postReview(operator, payment, {
      decision: 'approve',
      receivedIdr: booking.totalIdr + 45_000,
    });

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      refunds: [{amountIdr: 45_000, reason: 'overpayment'}],
    });
  });

  it('is refused when receivedIdr is below the total', async () => {
    const {operator, booking, payment} = await createBookingUnderReview();

    const {body} = await postReview(operator, payment, {
      decision: 'approve',
      receivedIdr: booking.totalIdr - 1,
    });

    expect(body.code).toBe('received_amount_too_low');
  });

  it('refunds the money after the departure', async () => {
    const {traveller, operator, departure, booking, payment} =
      await createBookingUnderReview();
    testContext.clock.setTime(departure.departAt);

    await postReview(operator, payment);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'cancelled',
      ticket: null,
      refunds: [{amountIdr: 305_000, reason: 'late_payment'}],
    });
  });

  it('confirms after departAt while the new time is unknown', async () => {
    const {traveller, operator, departure, booking, payment} =
      await createBookingUnderReview();
    await readBody(postVoyageDelay(operator, departure));
    testContext.clock.setTime(departure.arriveAt);

    await postReview(operator, payment);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('creates a voyage_cancelled refund after the voyage was cancelled', async () => {
    const {traveller, operator, departure, booking, payment} =
      await createBookingUnderReview();
    await postVoyageCancellation(operator, departure);

    await postReview(operator, payment);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'cancelled',
      refunds: [{reason: 'voyage_cancelled', status: 'unclaimed'}],
    });
  });

  it('returns receipt_missing before an upload', async () => {
    const {operator, payment} = await createPendingPayment('transfer');

    const {body} = await postReview(operator, payment);

    expect(body.code).toBe('receipt_missing');
  });
});

describe('rejection', () => {
  it('cancels the booking and shows the reason', async () => {
    const {traveller, operator, booking, payment} =
      await createBookingUnderReview();

    await postReview(operator, payment, REJECTION);

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'cancelled',
      payments: [{status: 'rejected', rejectReason: 'amount mismatch'}],
      refunds: [],
    });
  });

  it.each([undefined, '  '])('is refused for reason=%j', async reason => {
    const {operator, payment} = await createBookingUnderReview();

    const {body} = await postReview(operator, payment, {...REJECTION, reason});

    expect(body.code).toBe('reason_required');
  });

  it('refunds receivedIdr', async () => {
    const {traveller, operator, booking, payment} =
      await createBookingUnderReview();

    await postReview(operator, payment, {...REJECTION, receivedIdr: 30_500});

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      refunds: [{amountIdr: 30_500, status: 'unclaimed'}],
    });
  });

  it('keeps a booking that a card capture confirmed during the review', async () => {
    const {
      traveller,
      operator,
      booking,
      payment: cardPayment,
    } = await createPendingPayment('card');
    const transfer = await readBody(
      postPayment(traveller, booking, 'transfer'),
    );
    await readBody(postReceipt(traveller, transfer));
    await reportCharge(cardPayment, 'paid');

    await readBody(postReview(operator, transfer, REJECTION));

    expect(await fetchBooking(traveller, booking)).toMatchObject({
      status: 'confirmed',
      refunds: [],
    });
  });

  it('returns already_reviewed after an approval', async () => {
    const {operator, payment} = await createConfirmedBooking();

    const {body} = await postReview(operator, payment, REJECTION);

    expect(body.code).toBe('already_reviewed');
  });
});

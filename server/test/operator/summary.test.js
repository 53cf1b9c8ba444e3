import {describe, expect, it} from 'vitest';
import {
  insertDeparture,
  insertOperator,
  insertShuttleFare,
  insertTour,
} from '../support/factories.js';
import {
  postCheckIn,
  postRefundRequest,
  postVoyageDelay,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createRefundableBooking,
  createUnpaidBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const fetchSummary = async () =>
  readBody(requestAs(await insertOperator()).get('/operator/summary'));

describe('GET /operator/summary', () => {
  it('has zero counts for an empty database', async () => {
    expect(await fetchSummary()).toMatchObject({
      date: '2027-01-10',
      voyages: [],
      receiptCount: 0,
      nextReviewDueAt: null,
      refundCount: 0,
      refundIdr: 0,
      receivedTodayIdr: 0,
    });
  });

  it("lists the WIB date's voyages with their sales and check-in progress", async () => {
    await insertDeparture({departAt: '2027-01-11T09:00:00+07:00'});
    const {operator, departure, booking} = await createCardPaidBooking({
      pax: 2,
    });
    await createCardPaidBooking({departure, pax: 3});
    await createUnpaidBooking({departure, pax: 1});
    testContext.clock.setTime('2027-01-12T06:15:00+07:00');
    await postCheckIn(operator, {code: booking.ticket.code});

    const {voyages} = await fetchSummary();

    expect(voyages).toMatchObject([
      {
        id: departure.voyageId,
        activeBookingCount: 3,
        paidIdr: 760_000,
        ticketedPax: 5,
        checkedInPax: 2,
      },
    ]);
  });

  it('lists an earlier voyage that still waits for a new time', async () => {
    const {operator, departure} = await createUnpaidBooking();
    await postVoyageDelay(operator, departure);

    testContext.clock.advanceTime(5, 'days');

    expect(await fetchSummary()).toMatchObject({
      voyages: [{id: departure.voyageId}],
    });
  });

  it('counts waiting and overdue receipts', async () => {
    await createBookingUnderReview();
    testContext.clock.advanceTime(25, 'hours');
    await createBookingUnderReview();

    expect(await fetchSummary()).toMatchObject({
      receiptCount: 2,
      overdueReceiptCount: 1,
    });
  });

  it('counts a requested refund but not an unclaimed one', async () => {
    await createRefundableBooking();
    const {traveller, refund} = await createRefundableBooking();

    await postRefundRequest(traveller, refund);

    expect(await fetchSummary()).toMatchObject({
      refundCount: 1,
      refundIdr: 305_000,
    });
  });

  it("counts the day's tour and shuttle bookings", async () => {
    await createCardPaidBooking({tour: await insertTour()});
    await createCardPaidBooking({shuttleFare: await insertShuttleFare()});

    testContext.clock.setTime('2027-01-12T06:15:00+07:00');

    expect(await fetchSummary()).toMatchObject({pickupCount: 2});
  });
});

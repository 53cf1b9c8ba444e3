import {describe, expect, it} from 'vitest';
import {insertOperator, insertTour} from '../support/factories.js';
import {
  postOperatorCancellation,
  postReview,
  readBody,
  requestAs,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createCardPaidBooking,
  createConfirmedBooking,
  createRefundableBooking,
  reportCharge,
} from '../support/scenarios.js';
import {downloadSheets} from '../support/spreadsheets.js';
import {testContext} from '../support/testContext.js';
import {runQueuedJobs, setUpTestServer} from '../support/testServer.js';

setUpTestServer();

const RANGE = {from: '2027-01-10', to: '2027-01-11'};

const getReport = async (range = RANGE) =>
  requestAs(await insertOperator())
    .get('/reports/sales')
    .query(range);

const fetchReport = range => readBody(getReport(range));

describe('sales report', () => {
  it('sums the money received by method and product', async () => {
    await createConfirmedBooking({pax: 2});
    await createCardPaidBooking({
      tour: await insertTour({priceIdr: 350_000}),
      pax: 1,
    });

    expect(await fetchReport()).toMatchObject({
      receivedIdr: 660_000,
      paymentCount: 2,
      receivedByMethod: {transfer: 305_000, card: 355_000},
      receivedByProduct: {ferry: 305_000, flight: 0, tour: 355_000, shuttle: 0},
    });
  });

  it('does not count a receipt under review', async () => {
    await createBookingUnderReview();

    expect(await fetchReport()).toMatchObject({
      receivedIdr: 0,
      paymentCount: 0,
    });
  });

  it('counts a paid, cancelled booking as received and outstanding', async () => {
    await createRefundableBooking();

    expect(await fetchReport()).toMatchObject({
      receivedIdr: 305_000,
      refundsOutstandingIdr: 305_000,
      refundedIdr: 0,
    });
  });

  it('counts the receivedIdr of a rejected receipt', async () => {
    const {operator, payment} = await createBookingUnderReview();

    await postReview(operator, payment, {
      decision: 'reject',
      reason: 'amount mismatch',
      receivedIdr: 300_000,
    });

    expect(await fetchReport()).toMatchObject({
      receivedIdr: 300_000,
      refundsOutstandingIdr: 300_000,
    });
  });

  it('counts a refund on the day of its completion', async () => {
    const {operator, booking} = await createCardPaidBooking();
    await postOperatorCancellation(operator, booking);
    testContext.clock.advanceTime(1, 'days');

    await runQueuedJobs();

    expect(await fetchReport()).toMatchObject({
      refundsOutstandingIdr: 0,
      days: [{refundedIdr: 0}, {refundedIdr: 305_000}],
    });
  });

  it('lists a chargeback apart from refunds', async () => {
    const {payment} = await createCardPaidBooking();

    await reportCharge(payment, 'charged_back');

    expect(await fetchReport()).toMatchObject({
      receivedIdr: 305_000,
      reversedIdr: 305_000,
      refundedIdr: 0,
    });
  });

  it.each([
    ['2027-01-10', 0],
    ['2027-01-11', 305_000],
  ])(
    'for a payment at 00:00 WIB on 11 January, gives %s receivedIdr=%i',
    async (date, receivedIdr) => {
      testContext.clock.setTime('2027-01-11T00:00:00+07:00');
      await createCardPaidBooking();

      expect(await fetchReport({from: date, to: date})).toMatchObject({
        receivedIdr,
        days: [{date, receivedIdr}],
      });
    },
  );

  it.each([
    {from: '2027-01-11', to: '2027-01-10'},
    {from: '2026-01-01', to: '2027-01-10'},
  ])('returns invalid_date_range for %j', async range => {
    const response = await getReport(range);

    expect(response.body).toMatchObject({
      status: 400,
      code: 'invalid_date_range',
    });
  });

  it('exports the totals and the days, with amounts as numbers', async () => {
    const {operator} = await createRefundableBooking();

    const [totalRows, dayRows] = await downloadSheets(
      requestAs(operator).post('/reports/sales-export').send(RANGE),
    );

    expect(totalRows.slice(1, 4)).toEqual([
      ['Received', 305_000],
      ['Refunds outstanding', 305_000],
      ['Refunded', 0],
    ]);
    expect(dayRows.slice(1)).toEqual([
      ['2027-01-10', 305_000, 0],
      ['2027-01-11', 0, 0],
    ]);
  });
});

import {describe, expect, it} from 'vitest';
import {notifyOverdueReviews} from '../../src/modules/payments/reviewService.js';
import {buildImage, insertDeparture} from '../support/factories.js';
import {
  countNotifications,
  fetchItems,
  fetchPagedIds,
  postOperatorCancellation,
  postVoyageDelay,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createConfirmedBooking,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer, TEST_START_TIME} from '../support/testServer.js';

setUpTestServer();

const fetchQueue = operator => fetchItems(operator, '/operator/receipts');

async function uploadReceiptFor({departAt, uploadedAt = TEST_START_TIME}) {
  testContext.clock.setTime(uploadedAt);
  return createBookingUnderReview({
    departure: await insertDeparture({departAt}),
  });
}

describe('review queue', () => {
  it.each([
    [
      '24 h after the upload',
      '2027-01-12T02:00:00Z',
      '2027-01-11T03:00:00.000Z',
    ],
    [
      '1 h before a sooner trip',
      '2027-01-10T08:00:00Z',
      '2027-01-10T07:00:00.000Z',
    ],
  ])('sets dueAt %s', async (description, departAt, expectedDueAt) => {
    const {operator} = await uploadReceiptFor({
      departAt,
      uploadedAt: '2027-01-10T03:00:00Z',
    });

    expect(await fetchQueue(operator)).toMatchObject([{dueAt: expectedDueAt}]);
  });

  it('moves dueAt with a delay', async () => {
    const {operator, departure} = await uploadReceiptFor({
      departAt: '2027-01-10T08:00:00Z',
    });

    await postVoyageDelay(operator, departure, {
      departAt: '2027-01-10T11:00:00Z',
    });

    expect(await fetchQueue(operator)).toMatchObject([
      {dueAt: '2027-01-10T10:00:00.000Z'},
    ]);
  });

  it('is sorted by dueAt, not by upload time', async () => {
    const distant = await uploadReceiptFor({
      departAt: '2027-01-20T02:00:00Z',
      uploadedAt: '2027-01-10T03:00:00Z',
    });
    const urgent = await uploadReceiptFor({
      departAt: '2027-01-10T08:00:00Z',
      uploadedAt: '2027-01-10T04:00:00Z',
    });

    const pages = await fetchPagedIds(urgent.operator, '/operator/receipts', {
      limit: 1,
    });

    expect(pages).toEqual([[urgent.payment.id], [distant.payment.id]]);
  });

  it.each([
    [23, false],
    [25, true],
  ])(
    'marks a receipt of age %i h isOverdue=%s',
    async (ageHours, isOverdue) => {
      const {operator} = await createBookingUnderReview();

      testContext.clock.advanceTime(ageHours, 'hours');

      expect(await fetchQueue(operator)).toMatchObject([{isOverdue}]);
    },
  );

  it.each([
    [0, 23],
    [1, 25],
  ])(
    'sends %i overdue notifications in two runs at age %i h',
    async (expectedCount, ageHours) => {
      const {operator} = await createBookingUnderReview();
      testContext.clock.advanceTime(ageHours, 'hours');

      await notifyOverdueReviews(testContext);
      await notifyOverdueReviews(testContext);

      expect(await countNotifications(operator, 'receipt_overdue')).toBe(
        expectedCount,
      );
    },
  );

  it('keeps the receipt of a cancelled booking', async () => {
    const {operator, booking, payment} = await createBookingUnderReview();

    await postOperatorCancellation(operator, booking);

    expect(await fetchQueue(operator)).toMatchObject([
      {id: payment.id, booking: {status: 'cancelled'}},
    ]);
  });

  it('flags an image that already paid another booking', async () => {
    const receiptBytes = await buildImage();
    const {operator, booking} = await createConfirmedBooking({receiptBytes});

    await createBookingUnderReview({receiptBytes});

    expect(await fetchQueue(operator)).toMatchObject([
      {duplicateBookingReferences: [booking.bookingReference]},
    ]);
  });

  it('does not flag a different image', async () => {
    const {operator} = await createConfirmedBooking({
      receiptBytes: await buildImage({color: '#FFFFFF'}),
    });

    await createBookingUnderReview({
      receiptBytes: await buildImage({color: '#000000'}),
    });

    expect(await fetchQueue(operator)).toMatchObject([
      {duplicateBookingReferences: []},
    ]);
  });
});

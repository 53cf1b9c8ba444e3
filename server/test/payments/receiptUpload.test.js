import sharp from 'sharp';
import {describe, expect, it} from 'vitest';
import {buildImage} from '../support/factories.js';
import {
  countNotifications,
  fetchBooking,
  fetchItems,
  postReceipt,
} from '../support/requests.js';
import {
  createBookingUnderReview,
  createPendingPayment,
} from '../support/scenarios.js';
import {testContext} from '../support/testContext.js';
import {setUpTestServer} from '../support/testServer.js';

setUpTestServer();

async function fetchReceiptMetadata(operator) {
  const [{payment}] = await fetchItems(operator, '/operator/receipts');
  const response = await fetch(payment.receiptUrl);
  return sharp(await response.arrayBuffer()).metadata();
}

const buildTruncatedJpeg = async () => (await buildImage()).subarray(0, 400);

describe('receipt upload', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'of a %s image puts the payment and booking under review',
    async format => {
      const receiptBytes = await buildImage({format});

      const {booking, payment} = await createBookingUnderReview({receiptBytes});

      expect(payment.status).toBe('under_review');
      expect(booking).toMatchObject({status: 'under_review', ticket: null});
    },
  );

  it('stores EXIF orientation 6 upright and without metadata', async () => {
    const receiptBytes = await sharp(
      await buildImage({width: 400, height: 300}),
    )
      .withMetadata({orientation: 6})
      .toBuffer();

    const {operator} = await createBookingUnderReview({receiptBytes});

    const metadata = await fetchReceiptMetadata(operator);
    expect(metadata).toMatchObject({width: 300, height: 400});
    expect(metadata.exif).toBeUndefined();
  });

  it('keeps the height of a long screenshot', async () => {
    const receiptBytes = await buildImage({width: 720, height: 6_000});

    const {operator} = await createBookingUnderReview({receiptBytes});

    expect(await fetchReceiptMetadata(operator)).toMatchObject({
      width: 720,
      height: 6_000,
    });
  });

  it('succeeds when it is retried, and notifies operators once', async () => {
    const receiptBytes = await buildImage();
    const {traveller, operator, payment} = await createBookingUnderReview({
      receiptBytes,
    });

    const response = await postReceipt(traveller, payment, receiptBytes);

    expect(response.status).toBe(200);
    expect(await countNotifications(operator, 'receipt_uploaded')).toBe(1);
  });

  it('succeeds when the retry overlaps the first request', async () => {
    const receiptBytes = await buildImage({width: 1_200, height: 1_600});
    const {traveller, payment} = await createPendingPayment('transfer');

    const responses = await Promise.all([
      postReceipt(traveller, payment, receiptBytes),
      postReceipt(traveller, payment, receiptBytes),
    ]);

    expect(responses.map(({status}) => status)).toEqual([200, 200]);
  });

  it('cannot replace the receipt under review', async () => {
    const {traveller, payment} = await createBookingUnderReview();

    const {body} = await postReceipt(
      traveller,
      payment,
      await buildImage({color: '#000000'}),
    );

    expect(body.code).toBe('receipt_not_accepted');
  });

  it('is refused for a card payment', async () => {
    const {traveller, payment} = await createPendingPayment('card');

    const {body} = await postReceipt(traveller, payment);

    expect(body.code).toBe('receipt_not_accepted');
  });

  it.each([
    [1_799, {status: 'under_review'}],
    [1_800, {code: 'booking_expired'}],
  ])('at booking age %i s returns %j', async (ageSeconds, expectedBody) => {
    const {traveller, payment} = await createPendingPayment('transfer');
    testContext.clock.advanceTime(ageSeconds, 'seconds');

    const {body} = await postReceipt(traveller, payment);

    expect(body).toMatchObject(expectedBody);
  });

  it.each([
    ['a PDF', 415, () => Buffer.from('%PDF-1.7')],
    ['a GIF', 415, () => buildImage({format: 'gif'})],
    ['a truncated JPEG', 400, buildTruncatedJpeg],
    ['a file over 10 MB', 413, () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ])(
    'of %s returns %i and changes nothing',
    async (description, expectedStatus, buildBytes) => {
      const {traveller, booking, payment} =
        await createPendingPayment('transfer');
      const expectedBooking = await fetchBooking(traveller, booking);

      const response = await postReceipt(
        traveller,
        payment,
        await buildBytes(),
      );

      expect(response.status).toBe(expectedStatus);
      expect(await fetchBooking(traveller, booking)).toEqual(expectedBooking);
    },
  );
});

import {
  buildPassenger,
  insertDeparture,
  insertOperator,
} from '../../server/test/support/factories.js';
import {
  postOperatorCancellation,
  postReview,
} from '../../server/test/support/requests.js';
import {createBookingUnderReview} from '../../server/test/support/scenarios.js';
import {expect} from '../support/fixtures.js';
import {TODAY_DEPART_AT} from '../support/operatorSteps.js';
import {test} from './fixtures.js';

const RECEIPT_ROWS = [
  ['Tanggal', '10/01/2027'],
  ['Waktu', '06:10'],
  ['Tujuan', '0123456789'],
  ['Nama', 'PT Layar Bawean'],
  ['Referensi', 'TRX-884120'],
];

async function renderReceiptImage(browser, {repeatCount = 1} = {}) {
  const rows = RECEIPT_ROWS.map(
    ([label, value]) => `<p>${label}<b style="float: right">${value}</b></p>`,
  );
  const page = await browser.newPage({deviceScaleFactor: 3});
  await page.setContent(`
    <main style="width: 250px; padding: 20px; font: 14px sans-serif">
      <center><h3 style="color: green">Transfer berhasil</h3><h1>Rp305.000</h1></center>
      <hr>${rows.join('').repeat(repeatCount)}
    </main>`);
  const imageBytes = await page.getByRole('main').screenshot();
  await page.close();
  return imageBytes;
}

test('review: decisions', async ({app, browser, captureScreen, t}) => {
  const receiptBytes = await renderReceiptImage(browser);
  const departure = await insertDeparture({departAt: TODAY_DEPART_AT});
  const {operator} = await createBookingUnderReview({departure, receiptBytes});
  await createBookingUnderReview({departure, receiptBytes});
  await createBookingUnderReview();
  await app.launchApp({user: operator});
  await app.openScreen('PaymentReview');
  await expect(app.getButton(t('review.approve'))).toBeEnabled();
  await captureScreen('review');

  await app.getButton(t('review.overpayment.action')).click();
  await app.getField(t('finance.form.receivedAmount')).fill('350.000');
  await captureScreen('review-overpayment');
  await app.getButton(t('review.overpayment.submit')).click();
  await expect(app.getText(t('review.approved.title'))).toBeVisible();
  await captureScreen('review-approved');

  await app.getButton(t('review.next')).click();
  await app.getButton(t('review.reject')).click();
  await app.getButton(t('review.rejection.submit')).click();
  await captureScreen('review-rejection-invalid');
  await app.getByRole('radio', t('review.reasons.wrongAmount')).click();
  await app.getField(t('finance.form.receivedAmount')).fill('150.000');
  await captureScreen('review-rejection');
  await app.getButton(t('review.rejection.submit')).click();
  await expect(app.getText(t('review.rejected.title'))).toBeVisible();
  await captureScreen('review-rejected');
});

test('review: a long, overdue receipt of a cancelled booking', async ({
  app,
  browser,
  captureScreen,
  server,
  t,
}) => {
  const {operator, booking, payment} = await createBookingUnderReview({
    passengers: [
      buildPassenger({
        fullName: 'Raden Ayu Siti Nurhaliza Kusumawardhani binti Abdurrahman',
      }),
    ],
    receiptBytes: await renderReceiptImage(browser, {repeatCount: 9}),
  });
  await postOperatorCancellation(operator, booking);
  server.clock.advanceTime(25, 'hours');
  await app.launchApp({user: operator});
  await app.failRequests('/files');
  await app.openScreen('PaymentReview');
  await captureScreen('review-image-failed');

  await app.restoreNetwork();
  await app.getButton(t('common.retry')).click();
  await captureScreen('review-overdue');
  await app.getButton(t('review.receipt.open')).click();
  await captureScreen('review-viewer');
  await app.getButton(t('review.receipt.zoomIn')).click();
  await captureScreen('review-viewer-zoomed');
  await app.getButton(t('common.close')).click();

  await app.disconnectNetwork();
  await captureScreen('review-offline');
  await postReview(operator, payment);
  await app.restoreNetwork();
  await expect(app.getText(t('review.alreadyReviewed.title'))).toBeVisible();
  await captureScreen('review-already-reviewed');
});

test('review: without receipts', async ({
  app,
  captureRequestStates,
  captureScreen,
}) => {
  const openScreen = () => app.openScreen('PaymentReview');
  await app.launchApp({user: await insertOperator()});
  await captureRequestStates('review', {
    pathPrefix: '/operator/receipts',
    openScreen,
  });
  await openScreen();
  await captureScreen('review-empty');
});

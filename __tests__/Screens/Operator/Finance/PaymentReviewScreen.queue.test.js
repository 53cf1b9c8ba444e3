import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {buildReview} from '../../../support/financeBuilders';
import {pressButton} from '../../../support/interactions';
import {advanceTime} from '../../../support/renderApp';
import {
  renderPaymentReview,
  stubReviewQueue,
} from '../../../support/reviewActions';

async function refreshQueue(reviews) {
  stubReviewQueue(reviews);
  await advanceTime(61_000);
}

describe('PaymentReviewScreen queue', () => {
  it('says when no receipt waits', async () => {
    await renderPaymentReview([]);

    expect(screen.getByText('No receipts to review')).toBeVisible();
  });

  it.each([
    ['Due in 2 h', {dueAt: '2027-01-10T05:48:00.000Z'}],
    ['Overdue', {dueAt: '2027-01-10T02:59:00.000Z'}],
    ['Also for LB-8H3NPD.', {duplicateBookingReferences: ['LB-8H3NPD']}],
  ])('shows "%s" for %j', async (expectedText, overrides) => {
    await renderPaymentReview([buildReview(1, overrides)]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('keeps the receipt when a more urgent one arrives', async () => {
    await renderPaymentReview([buildReview(1)]);

    await refreshQueue([buildReview(2), buildReview(1)]);

    expect(screen.getByText('2 of 2 · most urgent first')).toBeVisible();
    expect(screen.getByText(/^LB-000001/)).toBeVisible();
  });

  it('keeps the receipt, without its buttons, when another operator reviews it', async () => {
    await renderPaymentReview([buildReview(1), buildReview(2)]);

    await refreshQueue([buildReview(2)]);

    expect(screen.getByText(/^LB-000001/)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
  });

  it('warns of a refund once the booking on screen is cancelled', async () => {
    await renderPaymentReview([buildReview(1)]);

    await refreshQueue([buildReview(1, {booking: {status: 'cancelled'}})]);

    expect(
      screen.getByText(
        'Approving creates a refund of Rp305,000, not a ticket.',
      ),
    ).toBeVisible();
  });

  it('skips to a receipt on the next page', async () => {
    await renderPaymentReview([buildReview(1), buildReview(2)], {pageSize: 1});

    await pressButton('Skip this receipt');

    expect(await screen.findByText(/^LB-000002/)).toBeVisible();
  });

  it('opens the receipt of bookingId from the third page', async () => {
    await renderPaymentReview(
      [buildReview(1), buildReview(2), buildReview(3)],
      {bookingId: 'booking-3', pageSize: 1},
    );

    expect(await screen.findByText(/^LB-000003/)).toBeVisible();
  });

  it('shows no other receipt when that of bookingId has left the queue', async () => {
    await renderPaymentReview([buildReview(1)], {bookingId: 'booking-3'});

    expect(
      screen.getByText('This receipt has already been reviewed'),
    ).toBeVisible();
    expect(screen.queryByText(/^LB-000001/)).toBeNull();
  });

  it('loads a failed image again on Retry', async () => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementationOnce((uri, onSuccess, onFailure) => onFailure());
    await renderPaymentReview([buildReview(1)]);

    await pressButton('Retry');

    expect(
      await screen.findByLabelText('Open the receipt full screen'),
    ).toBeVisible();
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildReview} from '../../../support/financeBuilders';
import {pressButton} from '../../../support/interactions';
import {api, getRequests, user} from '../../../support/renderApp';
import {renderPaymentReview} from '../../../support/reviewActions';

const renderTwoReceipts = () =>
  renderPaymentReview([buildReview(1), buildReview(2)]);

const getDecisions = () =>
  getRequests('post', '/payments/payment-1/review').map(({body}) => body);

const getReasonField = () =>
  screen.getByLabelText('Reason, shown to the traveller');

async function fillRejection({reason = 'amount mismatch', amount = ''} = {}) {
  await pressButton('Reject');
  await user.paste(getReasonField(), reason);
  await user.paste(screen.getByLabelText('Amount that arrived'), amount);
}

describe('PaymentReviewScreen decisions', () => {
  it('sends one approval for two taps in one frame', async () => {
    await renderTwoReceipts();
    const approveButton = screen.getByRole('button', {name: 'Approve'});

    await act(async () => {
      fireEvent.press(approveButton);
      fireEvent.press(approveButton);
    });
    await screen.findByText('Receipt approved');

    expect(getDecisions()).toEqual([{decision: 'approve'}]);
  });

  it('offers no Approve button on the result of an approval', async () => {
    await renderTwoReceipts();

    await pressButton('Approve');

    expect(screen.getByText('Receipt approved')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Approve'})).toBeNull();
  });

  it('disables Approve just after the next receipt appears', async () => {
    await renderTwoReceipts();
    await pressButton('Approve');

    await pressButton('Next receipt');

    expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  });

  it('moves past an approved receipt when the refresh fails', async () => {
    await renderTwoReceipts();
    api.onGet('/operator/receipts').reply(500, {code: 'internal_error'});

    await pressButton('Approve');
    await pressButton('Next receipt');

    expect(screen.getByText(/^LB-000002/)).toBeVisible();
    expect(screen.getByText('1 of 1 · most urgent first')).toBeVisible();
  });

  it('keeps the receipt and explains already_reviewed', async () => {
    await renderTwoReceipts();
    api
      .onPost('/payments/payment-1/review')
      .reply(409, {code: 'already_reviewed'});

    await pressButton('Approve');

    expect(
      screen.getByText('This receipt has already been reviewed'),
    ).toBeVisible();
    expect(screen.getByText(/^LB-000001/)).toBeVisible();
  });

  it.each([
    [{reason: '   '}, 'Give a reason.'],
    [{reason: 'x'.repeat(201)}, 'Use at most 200 characters.'],
    [{amount: '150.5'}, 'Enter whole rupiah, such as 150,000.'],
  ])('refuses invalid rejection input %#', async (input, expectedMessage) => {
    await renderTwoReceipts();
    await fillRejection(input);

    await pressButton('Reject receipt');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getDecisions()).toEqual([]);
  });

  it('repeats a failed rejection unchanged on Retry', async () => {
    await renderTwoReceipts();
    api
      .onPost('/payments/payment-1/review')
      .reply(500, {code: 'internal_error'});
    await fillRejection({reason: 'amount mismatch', amount: 'Rp 150.000'});
    await pressButton('Reject receipt');

    await pressButton('Retry');

    const expectedDecision = {
      decision: 'reject',
      reason: 'amount mismatch',
      receivedIdr: 150_000,
    };
    expect(getDecisions()).toEqual([expectedDecision, expectedDecision]);
  });

  it('offers no Retry after a failed rejection is discarded', async () => {
    await renderTwoReceipts();
    api
      .onPost('/payments/payment-1/review')
      .reply(500, {code: 'internal_error'});
    await fillRejection();
    await pressButton('Reject receipt');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  it('refuses to approve an amount below the total', async () => {
    await renderTwoReceipts();
    await pressButton('More money arrived?');
    await user.paste(screen.getByLabelText('Amount that arrived'), '304999');

    await pressButton('Approve this amount');

    expect(screen.getByText(/^That is less than the total/)).toBeVisible();
    expect(getDecisions()).toEqual([]);
  });

  it('disables Approve while offline', async () => {
    const {network} = await renderTwoReceipts();

    await act(async () => network.setConnected(false));

    expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  });
});

import {screen} from '@testing-library/react-native';
import {renderBookingScreen} from '../../support/bookingScenarios';
import {buildPayment} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {buildUnpaidBooking} from '../../support/paymentBuilders';
import {advanceTime, api, getRequests} from '../../support/renderApp';

const RECEIPT_PATH = '/payments/payment-1/receipt';
const pendingTransfer = buildPayment({status: 'pending'});

const renderTransfer = overrides =>
  renderBookingScreen(
    'BankTransfer',
    buildUnpaidBooking({payments: [pendingTransfer], ...overrides}),
  );

async function sendReceipt() {
  await pressButton('Photos');
  await pressButton('Send receipt');
}

describe('BankTransferScreen', () => {
  it('starts a transfer attempt when the booking has none', async () => {
    api.onPost('/payments').reply(201, pendingTransfer);

    await renderTransfer({payments: []});

    expect(await screen.findByText('0123 4567 89')).toBeOnTheScreen();
    expect(getRequests('post', '/payments')).toMatchObject([
      {body: {bookingId: 'booking-1', method: 'transfer'}},
    ]);
  });

  it('keeps the account visible when a refresh lacks the started attempt', async () => {
    api.onPost('/payments').reply(201, pendingTransfer);
    await renderTransfer({payments: []});
    api.onPost('/payments').reply(() => new Promise(() => {}));

    await advanceTime(16_000);

    expect(screen.getByText('0123 4567 89')).toBeOnTheScreen();
  });

  it.each([
    ['Account number', '0123456789'],
    ['Amount', '305000'],
    ['Transfer note', 'LB-4F7K2Q'],
  ])('copies %s as %s', async (label, expectedText) => {
    const {clipboard} = await renderTransfer();

    await pressButton(`Copy ${label}`);

    expect(clipboard.setText).toHaveBeenCalledWith(expectedText);
  });

  it('counts down to the deadline in WIB', async () => {
    await renderTransfer({expiresAt: '2027-01-10T03:30:00.000Z'});

    await advanceTime(10_000);

    expect(
      screen.getByText('Send your receipt by 10:30 WIB'),
    ).toBeOnTheScreen();
    expect(screen.getByText('29:50')).toBeOnTheScreen();
  });

  it('disables Send receipt without an image', async () => {
    await renderTransfer();

    expect(screen.getByRole('button', {name: 'Send receipt'})).toBeDisabled();
  });

  it('shows the upload progress', async () => {
    api
      .onPost(RECEIPT_PATH)
      .reply(
        ({onUploadProgress}) =>
          new Promise(() => onUploadProgress({progress: 0.4})),
      );
    await renderTransfer();

    await sendReceipt();

    expect(
      await screen.findByRole('progressbar', {name: 'Sending receipt: 40%'}),
    ).toBeOnTheScreen();
  });

  it('shows under review after the upload, before the booking has refreshed', async () => {
    api.onPost(RECEIPT_PATH).reply(200, buildPayment({status: 'under_review'}));
    await renderTransfer();
    api.onGet('/bookings/booking-1').reply(() => new Promise(() => {}));

    await sendReceipt();

    expect(
      await screen.findByText('Your receipt is under review'),
    ).toBeOnTheScreen();
  });

  it('stays under review when an older copy of the booking arrives after the upload', async () => {
    api.onPost(RECEIPT_PATH).reply(200, buildPayment({status: 'under_review'}));
    await renderTransfer({status: 'awaiting_payment'});

    await sendReceipt();
    await advanceTime(1_000);

    expect(screen.getByText('Your receipt is under review')).toBeOnTheScreen();
  });

  it('keeps the image and offers Retry after a failed upload', async () => {
    api.onPost(RECEIPT_PATH).reply(500, {code: 'internal_error', params: {}});
    await renderTransfer();

    await sendReceipt();

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeEnabled();
    expect(screen.getByLabelText('Your receipt')).toBeOnTheScreen();
  });

  it('offers support instead of the account when the deadline passes', async () => {
    await renderTransfer({expiresAt: '2027-01-10T03:00:05.000Z'});

    await advanceTime(6_000);

    expect(screen.getByText('Already sent the money?')).toBeOnTheScreen();
    expect(screen.getByText('Call support')).toBeOnTheScreen();
    expect(screen.queryByText('0123 4567 89')).toBeNull();
  });

  it('switches to card', async () => {
    await renderTransfer();

    await pressButton('Pay by card instead');

    expect(
      screen.getByRole('button', {name: 'Pay Rp305,000'}),
    ).toBeOnTheScreen();
  });
});

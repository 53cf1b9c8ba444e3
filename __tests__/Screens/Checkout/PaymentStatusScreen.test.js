import {act, screen} from '@testing-library/react-native';
import {renderBookingScreen, stubBooking} from '../../support/bookingScenarios';
import {buildBooking, buildPayment, buildRefund} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {
  buildCardPayment,
  buildUnpaidBooking,
} from '../../support/paymentBuilders';
import {
  advanceTime,
  api,
  getCurrentRoute,
  getRequests,
  user,
} from '../../support/renderApp';

const PAYMENT_PATH = '/payments/payment-1';

const countPolls = () => getRequests('get', PAYMENT_PATH).length;

const renderStatus = booking => renderBookingScreen('PaymentStatus', booking);

function renderPendingCard() {
  api.onPost('/payments').reply(201, buildCardPayment());
  api.onGet(PAYMENT_PATH).reply(200, buildCardPayment());
  return renderStatus(buildUnpaidBooking({payments: [buildCardPayment()]}));
}

describe('PaymentStatusScreen', () => {
  it('leads an unpaid booking to the transfer details', async () => {
    await renderStatus(buildUnpaidBooking());

    await pressButton('See transfer details');

    expect(getCurrentRoute().name).toBe('BankTransfer');
  });

  it('leads a paid booking to its e-ticket', async () => {
    await renderStatus(buildBooking({status: 'confirmed'}));

    await pressButton('View e-ticket');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Ticket',
      params: {bookingId: 'booking-1'},
    });
  });

  it('shows the reason for a rejected receipt', async () => {
    const payments = [
      buildPayment({status: 'rejected', rejectReason: 'amount mismatch'}),
    ];

    await renderStatus(
      buildUnpaidBooking({
        status: 'cancelled',
        statusReason: 'receipt_rejected',
        payments,
      }),
    );

    expect(screen.getByText('amount mismatch')).toBeOnTheScreen();
  });

  it('shows the refund of a late payment', async () => {
    const refunds = [buildRefund({reason: 'late_payment', amountIdr: 310_000})];

    await renderStatus(buildUnpaidBooking({status: 'expired', refunds}));

    expect(screen.getByText('Your payment arrived too late')).toBeOnTheScreen();
    expect(screen.getByText('Rp310,000')).toBeOnTheScreen();
  });

  it('searches the same trip again for an expired booking', async () => {
    await renderStatus(buildUnpaidBooking({status: 'expired'}));

    await pressButton('Book again');

    expect(getCurrentRoute()).toMatchObject({
      name: 'DepartureSearch',
      params: {date: '2027-01-12', pax: 2},
    });
  });

  it('reuses the passengers of an expired booking', async () => {
    await renderStatus(buildUnpaidBooking({status: 'expired'}));

    await pressButton('Book again');

    expect(getCurrentRoute().params.sourceBooking.id).toBe('booking-1');
  });

  it('asks for the passengers again after a cancellation', async () => {
    await renderStatus(buildUnpaidBooking({status: 'cancelled'}));

    await pressButton('Book again');

    expect(getCurrentRoute().params).not.toHaveProperty('sourceBooking');
  });

  it('opens the account of a started transfer while offline', async () => {
    const payments = [buildPayment({status: 'pending'})];
    const {network} = await renderStatus(buildUnpaidBooking({payments}));
    act(() => network.setConnected(false));

    await pressButton(/^Continue/);

    expect(await screen.findByText('0123 4567 89')).toBeOnTheScreen();
  });

  it('shows paid when a poll finds the capture', async () => {
    await renderPendingCard();
    await pressButton('Pay Rp305,000');
    await screen.findByText('Checking your card payment');
    api.onGet(PAYMENT_PATH).reply(200, buildCardPayment({status: 'paid'}));
    stubBooking(buildBooking({status: 'confirmed'}));

    await advanceTime(3_000);

    expect(await screen.findByText('Paid and confirmed')).toBeOnTheScreen();
  });

  it('shows failed when a poll finds the decline', async () => {
    await renderPendingCard();
    api.onGet(PAYMENT_PATH).reply(200, buildCardPayment({status: 'failed'}));

    await pressButton('Pay Rp305,000');

    expect(await screen.findByText('Card payment failed')).toBeOnTheScreen();
  });

  it('still polls 115 s after the card page closed', async () => {
    await renderPendingCard();
    await pressButton('Pay Rp305,000');
    await advanceTime(115_000);
    const pollCount = countPolls();

    await advanceTime(3_000);

    expect(countPolls()).toBe(pollCount + 1);
  });

  it('stops polling and shows pending after 2 minutes', async () => {
    await renderPendingCard();
    await pressButton('Pay Rp305,000');
    await advanceTime(121_000);
    const pollCount = countPolls();

    await advanceTime(30_000);

    expect(countPolls()).toBe(pollCount);
    expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  });

  it('checks a pending payment again on Retry, without a new attempt', async () => {
    await renderPendingCard();
    const pollCount = countPolls();

    await pressButton('Retry');

    expect(countPolls()).toBe(pollCount + 1);
    expect(getRequests('post', '/payments')).toEqual([]);
  });

  it('switches to transfer after a provider outage', async () => {
    await renderPendingCard();
    api
      .onPost('/payments')
      .reply(503, {code: 'payment_provider_unavailable', params: {}});
    await pressButton('Pay Rp305,000');
    await screen.findByText(/^Card payments are unavailable/);

    await user.press(screen.getByText('Bank transfer'));
    await pressButton('See transfer details');

    expect(getCurrentRoute().name).toBe('BankTransfer');
  });

  it('reports a card page that does not open', async () => {
    const {inAppBrowser} = await renderPendingCard();
    inAppBrowser.openPaymentPage.mockRejectedValue(
      new Error('no browser is installed'),
    );

    await pressButton('Pay Rp305,000');

    expect(
      await screen.findByText(/could not open the card page/),
    ).toBeOnTheScreen();
  });
});

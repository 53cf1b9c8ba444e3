import {screen} from '@testing-library/react-native';
import {
  buildRefundableBooking,
  renderBookingScreen,
  waitForResponses,
} from '../../support/bookingScenarios';
import {buildRefund} from '../../support/builders';
import {api, getCurrentRoute, getRequests, user} from '../../support/renderApp';

const REQUEST_PATH = '/refunds/refund-1/request';

async function openRefundRequest(refundFields) {
  const refunds = [buildRefund(refundFields)];
  await renderBookingScreen('BookingDetail', buildRefundableBooking({refunds}));
  await user.press(screen.getByRole('button', {name: 'Request refund'}));
}

async function fillBankAccount(accountNumber) {
  await user.paste(screen.getByLabelText('Bank'), 'BRI');
  await user.paste(screen.getByLabelText('Account number'), accountNumber);
  await user.paste(screen.getByLabelText('Account holder'), "Mas'ud");
}

async function submitRequest() {
  await user.press(screen.getByRole('button', {name: 'Request Rp305,000'}));
  await waitForResponses();
}

beforeEach(() => {
  api.onPost(REQUEST_PATH).reply(
    200,
    buildRefund({
      status: 'requested',
      requestedAt: '2027-01-10T03:00:00.000Z',
    }),
  );
});

describe('RefundRequestScreen', () => {
  it('posts the bank account for a transfer refund', async () => {
    await openRefundRequest({method: 'transfer'});
    await fillBankAccount('1234567890');

    await submitRequest();

    expect(getRequests('post', REQUEST_PATH)[0].body.bankAccount).toEqual({
      bankName: 'BRI',
      accountNumber: '1234567890',
      accountHolder: "Mas'ud",
    });
  });

  it('posts no bank account for a card refund', async () => {
    await openRefundRequest({method: 'card'});

    await submitRequest();

    expect(getRequests('post', REQUEST_PATH)[0].body).toEqual({});
  });

  it('returns to the screen that opened it, with its params', async () => {
    await openRefundRequest();
    await fillBankAccount('1234567890');

    await submitRequest();

    expect(getCurrentRoute()).toMatchObject({
      name: 'BookingDetail',
      params: {bookingId: 'booking-1'},
    });
  });

  it('shows the refund in progress before the booking has refreshed', async () => {
    await openRefundRequest({method: 'card'});
    api.onGet('/bookings/booking-1').reply(() => new Promise(() => {}));

    await submitRequest();

    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('rejects an account number of 5 digits without a request', async () => {
    await openRefundRequest();
    await fillBankAccount('12345');

    await submitRequest();

    expect(screen.getByText(/has 6 to 20 digits/)).toBeOnTheScreen();
    expect(getRequests('post', REQUEST_PATH)).toHaveLength(0);
  });

  it('keeps the typed account and offers Retry after a server error', async () => {
    api.onPost(REQUEST_PATH).reply(500, {code: 'internal_error'});
    await openRefundRequest();
    await fillBankAccount('1234567890');

    await submitRequest();

    expect(screen.getByDisplayValue('1234567890')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  it('asks before Back discards a typed account', async () => {
    await openRefundRequest();
    await fillBankAccount('1234567890');

    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('warns that the refund of a cancelled voyage ends rebooking', async () => {
    await openRefundRequest({reason: 'voyage_cancelled'});

    expect(screen.getByText(/can no longer be moved/)).toBeOnTheScreen();
  });

  it('omits the rebooking warning for another reason', async () => {
    await openRefundRequest({reason: 'duplicate_payment'});

    expect(screen.queryByText(/can no longer be moved/)).toBeNull();
  });
});

import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildBooking, buildRefund} from '../../../support/builders';
import {buildReview} from '../../../support/financeBuilders';
import {pressButton} from '../../../support/interactions';
import {renderOperatorScreen} from '../../../support/operatorActions';
import {api, getCurrentRoute, user} from '../../../support/renderApp';

function renderBooking(booking) {
  api.onGet('/operator/bookings/booking-1').reply(200, booking);
  return renderOperatorScreen('OperatorBooking', {bookingId: 'booking-1'});
}

describe('OperatorBookingScreen', () => {
  it('dials the contact phone', async () => {
    await renderBooking(buildBooking({contactPhone: '+6281255500142'}));

    await pressButton(/^Call the traveller/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+6281255500142');
  });

  it.each([
    ['confirmed', 'A refund of Rp305,000 will be owed.'],
    ['used', 'A refund of Rp305,000 will be owed.'],
    ['under_review', /If it is approved, a refund of Rp305,000/],
    ['awaiting_payment', 'No refund will be owed.'],
  ])(
    'states the refund for cancelling at status=%s',
    async (status, expectedText) => {
      await renderBooking(buildBooking({status}));

      await pressButton('Cancel booking');

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('offers no cancellation of an expired booking', async () => {
    await renderBooking(buildBooking({status: 'expired'}));

    expect(screen.getByText('Expired')).toBeVisible();
    expect(screen.queryByText('Cancel booking')).toBeNull();
  });

  it("opens the review of the booking's receipt", async () => {
    await renderBooking(buildReview(1).booking);

    await pressButton(/^Review the receipt/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'PaymentReview',
      params: {bookingId: 'booking-1'},
    });
  });

  it('opens the request form of an unclaimed refund', async () => {
    const refund = buildRefund({reason: 'overpayment'});
    await renderBooking(buildBooking({refunds: [refund]}));

    await pressButton('Request refund');

    expect(getCurrentRoute()).toMatchObject({
      name: 'RefundRequest',
      params: {refund},
    });
  });

  it('keeps the typed reference when the server refuses a transfer', async () => {
    api
      .onPost('/operator/bookings/booking-1/transfers')
      .reply(409, {code: 'bank_reference_used'});
    await renderBooking(buildBooking({status: 'expired'}));
    await pressButton(/^Record a late transfer/);
    await user.paste(screen.getByLabelText('Bank reference'), 'TRX-1001');

    await pressButton('Record transfer');

    expect(
      screen.getByText(/already recorded with another amount/),
    ).toBeVisible();
    expect(screen.getByLabelText('Bank reference')).toHaveDisplayValue(
      'TRX-1001',
    );
  });
});

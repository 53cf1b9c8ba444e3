import {act, screen} from '@testing-library/react-native';
import {
  buildRefundableBooking,
  buildRejectedBooking,
  renderBookingScreen,
} from '../../support/bookingScenarios';
import {buildBooking, buildPayment, buildRefund} from '../../support/builders';
import {buildTour} from '../../support/listings';
import {buildUnpaidBooking} from '../../support/paymentBuilders';
import {api, getCurrentRoute, getRequests, user} from '../../support/renderApp';

const CANCELLATION_PATH = '/bookings/booking-1/cancellation';

const renderDetail = booking => renderBookingScreen('BookingDetail', booking);
const getButton = name => screen.getByRole('button', {name});

describe('BookingDetailScreen', () => {
  it.each([
    ['awaiting_payment', 'Pay', 'PaymentStatus'],
    ['under_review', 'Payment status', 'PaymentStatus'],
    ['confirmed', 'E-ticket', 'Ticket'],
    ['used', 'E-ticket', 'Ticket'],
  ])(
    'leads from status %s through "%s" to %s',
    async (status, title, routeName) => {
      await renderDetail(buildBooking({status}));

      await user.press(getButton(title));

      expect(getCurrentRoute().name).toBe(routeName);
    },
  );

  it('shows the itinerary of a confirmed tour', async () => {
    const tour = buildTour({itineraryEn: ['07:30 Meet at the port']});
    api.onGet('/tours').reply(200, {items: [tour]});

    await renderDetail(
      buildBooking({type: 'tour', tourId: tour.id, trip: tour}),
    );

    expect(await screen.findByText('Meet at the port')).toBeOnTheScreen();
  });

  it('explains an expired booking', async () => {
    await renderDetail(
      buildUnpaidBooking({status: 'expired', statusReason: 'payment_deadline'}),
    );

    expect(screen.getByText('Time to pay ran out')).toBeOnTheScreen();
  });

  it('offers the support number instead of cancellation for a paid booking', async () => {
    await renderDetail(buildBooking({status: 'confirmed'}));

    expect(screen.getByText('+62 812 5550 0100')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel booking')).toBeNull();
  });

  it('shows the rejection reason in the banner and in the timeline', async () => {
    await renderDetail(buildRejectedBooking('amount mismatch'));

    expect(screen.getAllByText('amount mismatch')).toHaveLength(2);
  });

  it('shows the outcome of each payment attempt', async () => {
    const payments = [
      buildPayment({id: 'a', method: 'card', status: 'failed', receivedIdr: 0}),
      buildPayment({id: 'b', status: 'paid', receivedIdr: 305_000}),
    ];

    await renderDetail(buildBooking({payments}));

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(/Rp305,000 received/)).toBeOnTheScreen();
  });

  it('sends no cancellation when the traveller keeps the booking', async () => {
    await renderDetail(buildUnpaidBooking());
    await user.press(getButton('Cancel booking'));

    await user.press(getButton('Keep booking'));

    expect(getRequests('post', CANCELLATION_PATH)).toHaveLength(0);
  });

  it('shows the error when the cancellation is refused', async () => {
    api.onPost(CANCELLATION_PATH).reply(409, {code: 'booking_not_cancellable'});
    await renderDetail(buildUnpaidBooking());
    await user.press(getButton('Cancel booking'));

    await user.press(getButton('Yes, cancel it'));

    expect(await screen.findByText(/no longer be cancelled/)).toBeOnTheScreen();
  });

  it('disables payment and cancellation while offline', async () => {
    const {network} = await renderDetail(buildUnpaidBooking());

    act(() => network.setConnected(false));

    expect(getButton('Pay')).toBeDisabled();
    expect(getButton('Cancel booking')).toBeDisabled();
  });

  it('searches the opposite direction for the return trip', async () => {
    const booking = buildBooking();
    await renderDetail(booking);

    await user.press(screen.getByText('Book the return trip'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'DepartureSearch',
      params: {direction: 'to_mainland', sourceBooking: booking},
    });
  });

  it('opens Shuttle with the arrival port and time', async () => {
    await renderDetail(buildBooking());

    await user.press(screen.getByText('Add a shuttle'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Shuttle',
      params: {port: 'island', pickupAt: '2027-01-12T05:30:00.000Z'},
    });
  });

  it('hides a refund that rebooking voided', async () => {
    await renderDetail(
      buildBooking({refunds: [buildRefund({status: 'voided'})]}),
    );

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(screen.queryByText('Refund')).toBeNull();
  });

  it('shows a card refund in progress, with nothing to claim', async () => {
    const refund = buildRefund({
      method: 'card',
      status: 'requested',
      requestedAt: '2027-01-10T03:00:00.000Z',
    });

    await renderDetail(buildRefundableBooking({refunds: [refund]}));

    expect(screen.getByText('Going back to the card')).toBeOnTheScreen();
    expect(screen.queryByText('Request refund')).toBeNull();
  });

  it('asks for a bank account when the provider refused a card refund', async () => {
    const refund = buildRefund({
      method: 'card',
      status: 'requested',
      isProviderRefused: true,
    });
    await renderDetail(buildRefundableBooking({refunds: [refund]}));

    await user.press(getButton('Add bank account'));

    expect(screen.getByLabelText('Account number')).toBeOnTheScreen();
  });
});

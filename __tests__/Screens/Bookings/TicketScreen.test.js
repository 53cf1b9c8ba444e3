import {act, screen} from '@testing-library/react-native';
import {AppState, Share} from 'react-native';
import {
  buildRefundableBooking,
  renderBookingScreen,
  waitForResponses,
} from '../../support/bookingScenarios';
import {
  buildBooking,
  buildDeparture,
  buildPage,
  buildProfile,
} from '../../support/builders';
import {buildUnpaidBooking} from '../../support/paymentBuilders';
import {api, getCurrentRoute, renderApp, user} from '../../support/renderApp';

const queryQrCode = () => screen.queryByLabelText('Ticket QR code');

function renderCachedTicket(booking) {
  api.onGet('/bookings').reply(200, buildPage([booking]));
  return renderApp({
    profile: buildProfile(),
    route: ['Ticket', {bookingId: booking.id}],
  });
}

const appStateListeners = new Set();

async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach(listener => listener(appState)));
  await waitForResponses();
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

describe('TicketScreen', () => {
  it('renders the cached ticket while its request is unanswered', async () => {
    api.onGet('/tickets/ticket-1').reply(() => new Promise(() => {}));

    await renderCachedTicket(buildBooking());

    expect(queryQrCode()).toBeOnTheScreen();
    expect(screen.getByText('7KQ4M 9XD2H')).toBeOnTheScreen();
  });

  it('keeps the cached ticket when its request fails', async () => {
    api.onGet('/tickets/ticket-1').reply(500, {code: 'internal_error'});

    await renderCachedTicket(buildBooking());

    expect(queryQrCode()).toBeOnTheScreen();
  });

  it('replaces the QR code with the reason when GET /tickets/:id reports a cancellation', async () => {
    api
      .onGet('/tickets/ticket-1')
      .reply(200, {booking: buildRefundableBooking()});

    await renderCachedTicket(buildBooking({status: 'confirmed'}));

    expect(queryQrCode()).toBeNull();
    expect(
      screen.getByText('Cancelled because of high waves'),
    ).toBeOnTheScreen();
  });

  it('leads from a cancelled ticket to rebooking', async () => {
    await renderBookingScreen('Ticket', buildRefundableBooking());

    await user.press(screen.getByRole('button', {name: 'Move or refund'}));

    expect(getCurrentRoute().name).toBe('Rebooking');
  });

  it.each([
    [
      'Camar Air CM 210',
      {
        type: 'flight',
        trip: buildDeparture({
          mode: 'flight',
          carrier: 'Camar Air',
          vesselOrFlightNo: 'CM 210',
        }),
      },
    ],
    [
      'Gili Noko',
      {type: 'tour', trip: {titleEn: 'Gili Noko', durationHours: 8}},
    ],
    [
      'Jl. Raya Tambak 12',
      {
        type: 'shuttle',
        pickupAddress: 'Jl. Raya Tambak 12',
        trip: {port: 'island', zone: 'Tambak', vehicle: 'car'},
      },
    ],
  ])('shows the product detail "%s"', async (expectedText, product) => {
    await renderBookingScreen('Ticket', buildBooking(product));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('hides the old date and time after a delay without a new time', async () => {
    const trip = buildDeparture({
      status: 'delayed',
      statusReason: 'high_waves',
      isDepartureTimeUnknown: true,
    });

    await renderBookingScreen('Ticket', buildBooking({trip}));

    expect(screen.getByText('We will tell you the new time')).toBeOnTheScreen();
    expect(screen.queryByText(/12 Jan|09:00/)).toBeNull();
  });

  it('shows the check-in time of a used ticket', async () => {
    const ticket = {
      ...buildBooking().ticket,
      checkedInAt: '2027-01-12T01:15:00.000Z',
    };

    await renderBookingScreen('Ticket', buildBooking({status: 'used', ticket}));

    expect(
      screen.getByText('Checked in on Tue 12 Jan · 08:15 WIB'),
    ).toBeOnTheScreen();
  });

  it('explains that an unpaid booking has no ticket', async () => {
    await renderBookingScreen('Ticket', buildUnpaidBooking());

    expect(screen.getByText('This booking has no e-ticket')).toBeOnTheScreen();
  });

  it('shares the trip and the code, without ID numbers', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderBookingScreen('Ticket', buildBooking());

    await user.press(screen.getByRole('button', {name: 'Share ticket'}));

    expect(share.mock.lastCall[0].message.split('\n')).toEqual([
      'Layar Bawean e-ticket LB-4F7K2Q',
      'Gresik to Bawean',
      'Tue 12 Jan · 09:00 WIB',
      'Bahari Lestari · Executive',
      'Siti Rahmawati, Muhammad Ridwan',
      'Ticket code: 7KQ4M 9XD2H',
    ]);
  });
});

describe('TicketScreen brightness', () => {
  it('is maximized while the QR code is shown', async () => {
    const {brightness} = await renderBookingScreen('Ticket', buildBooking());

    expect(brightness.maximizeBrightness).toHaveBeenCalledTimes(1);
    expect(brightness.restoreBrightness).not.toHaveBeenCalled();
  });

  it('is unchanged for a cancelled ticket', async () => {
    const {brightness} = await renderBookingScreen(
      'Ticket',
      buildRefundableBooking(),
    );

    expect(brightness.maximizeBrightness).not.toHaveBeenCalled();
  });

  it.each(['Back', 'Booking details'])('is restored on %s', async name => {
    const {brightness} = await renderBookingScreen('Ticket', buildBooking());

    await user.press(screen.getByRole('button', {name}));

    expect(brightness.restoreBrightness).toHaveBeenCalledTimes(1);
  });

  it.each(['inactive', 'background'])(
    'is restored in app state %s',
    async appState => {
      const {brightness} = await renderBookingScreen('Ticket', buildBooking());

      await setAppState(appState);

      expect(brightness.restoreBrightness).toHaveBeenCalledTimes(1);
    },
  );

  it('is maximized again when the app returns to the foreground', async () => {
    const {brightness} = await renderBookingScreen('Ticket', buildBooking());
    await setAppState('background');

    await setAppState('active');

    expect(brightness.maximizeBrightness).toHaveBeenCalledTimes(2);
  });
});

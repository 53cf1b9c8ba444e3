import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildRefundableBooking,
  renderBookingScreen,
  stubBooking,
  waitForResponses,
} from '../../support/bookingScenarios';
import {
  buildBooking,
  buildDeparture,
  buildPage,
  buildRefund,
} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {api, getCurrentRoute, getRequests, user} from '../../support/renderApp';

const REBOOKING_PATH = '/bookings/booking-1/rebooking';
const THURSDAY = buildDeparture({id: 'thu', departAt: '2027-01-14T02:00:00Z'});
const FRIDAY = buildDeparture({id: 'fri', departAt: '2027-01-15T02:00:00Z'});

const getMoveButton = () => screen.getByRole('button', {name: /^Move my trip/});
const getRefundButton = () =>
  screen.getByRole('button', {name: 'Refund Rp305,000 instead'});

function stubOptions(departures) {
  api
    .onGet('/bookings/booking-1/rebooking-options')
    .reply(200, buildPage(departures));
}

function renderRebooking(departures, booking = buildRefundableBooking()) {
  stubOptions(departures);
  return renderBookingScreen('Rebooking', booking);
}

describe('RebookingScreen', () => {
  it('preselects the earliest departure', async () => {
    await renderRebooking([THURSDAY, FRIDAY]);

    expect(screen.getByRole('radio', {name: /^Thu 14 Jan/})).toBeChecked();
  });

  it('posts the selected departure', async () => {
    api.onPost(REBOOKING_PATH).reply(200, buildBooking());
    await renderRebooking([THURSDAY, FRIDAY]);

    await user.press(screen.getByRole('radio', {name: /^Fri 15 Jan/}));
    await user.press(getMoveButton());
    await waitForResponses();

    expect(getRequests('post', REBOOKING_PATH)).toMatchObject([
      {body: {departureId: 'fri'}},
    ]);
  });

  it('posts once for a double tap', async () => {
    api.onPost(REBOOKING_PATH).reply(200, buildBooking());
    await renderRebooking([THURSDAY]);

    fireEvent.press(getMoveButton());
    fireEvent.press(getMoveButton());
    await waitForResponses();

    expect(getRequests('post', REBOOKING_PATH)).toHaveLength(1);
  });

  it('returns to the ticket that opened it, which is valid again', async () => {
    stubOptions([THURSDAY]);
    api.onPost(REBOOKING_PATH).reply(200, buildBooking());
    await renderBookingScreen('Ticket', buildRefundableBooking());
    await user.press(screen.getByRole('button', {name: 'Move or refund'}));
    await waitForResponses();
    stubBooking(buildBooking());

    await user.press(getMoveButton());
    await waitForResponses();

    expect(getCurrentRoute().name).toBe('Ticket');
    expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
  });

  it('offers the ticket after a move whose response was lost', async () => {
    api.onPost(REBOOKING_PATH).networkError();
    await renderRebooking([THURSDAY]);
    stubBooking(buildBooking({trip: THURSDAY}));

    await user.press(getMoveButton());
    await pressButton('View e-ticket');

    expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
  });

  it('shows the moved booking in the list before the list has refreshed', async () => {
    api.onGet('/bookings').reply(200, buildPage([buildRefundableBooking()]));
    api.onPost(REBOOKING_PATH).reply(200, buildBooking({trip: THURSDAY}));
    await renderRebooking([THURSDAY]);
    api.onGet('/bookings').reply(() => new Promise(() => {}));
    stubBooking(buildBooking({trip: THURSDAY}));

    await user.press(getMoveButton());
    await user.press(await screen.findByRole('tab', {name: 'Bookings'}));

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('selects no other departure after the chosen one sells out', async () => {
    api
      .onPost(REBOOKING_PATH)
      .reply(409, {code: 'insufficient_seats', params: {seatsLeft: 0}});
    await renderRebooking([THURSDAY, FRIDAY]);
    stubOptions([FRIDAY]);

    await user.press(getMoveButton());
    await waitForResponses();

    expect(screen.getByText(/last seats have just been/)).toBeOnTheScreen();
    expect(screen.getByRole('radio')).not.toBeChecked();
  });

  it('names the route of a departure from another terminal', async () => {
    await renderRebooking([{...THURSDAY, mainlandTerminal: 'paciran'}]);

    expect(screen.getByText(/Paciran to Bawean/)).toBeOnTheScreen();
  });

  it('offers only the refund when no departure has seats', async () => {
    await renderRebooking([]);

    expect(screen.getByText(/No departure has enough seats/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Move my trip/)).toBeNull();
    expect(getRefundButton()).toBeEnabled();
  });

  it('uses flight wording for a cancelled flight', async () => {
    await renderRebooking([], buildRefundableBooking({type: 'flight'}));

    expect(screen.getByText('Next flights with 2 seats')).toBeOnTheScreen();
  });

  it('disables both choices while offline', async () => {
    const {network} = await renderRebooking([THURSDAY]);

    act(() => network.setConnected(false));

    expect(getMoveButton()).toBeDisabled();
    expect(getRefundButton()).toBeDisabled();
  });

  it('shows the progress instead of departures once the refund is requested', async () => {
    const refund = buildRefund({
      status: 'requested',
      requestedAt: '2027-01-10T03:00:00.000Z',
    });

    await renderRebooking(
      [THURSDAY],
      buildRefundableBooking({refunds: [refund]}),
    );

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

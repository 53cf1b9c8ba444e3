import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildRefundableBooking,
  buildRejectedBooking,
  waitForResponses,
} from '../../support/bookingScenarios';
import {
  buildBooking,
  buildPage,
  buildProfile,
  buildRefund,
} from '../../support/builders';
import {
  api,
  getCurrentRoute,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const route = ['Tabs', {screen: 'Bookings'}];
const profile = buildProfile();

function stubBookingLists(itemsBySegment) {
  api
    .onGet('/bookings')
    .reply(({params}) => [
      200,
      buildPage(itemsBySegment[params.segment] ?? []),
    ]);
}

describe('BookingsScreen', () => {
  it('tells a guest what signing in gives, and requests no bookings', async () => {
    await renderApp({route});

    expect(screen.getByText(/^Sign in to book, follow/)).toBeOnTheScreen();
    expect(getRequests('get', '/bookings')).toHaveLength(0);
  });

  it('opens the ferry search from the empty state', async () => {
    stubBookingLists({});
    await renderApp({route, profile});

    await user.press(screen.getByRole('button', {name: 'Book'}));

    expect(getCurrentRoute()).toMatchObject({
      name: 'DepartureSearch',
      params: {mode: 'ferry'},
    });
  });

  it('opens the ticket of a confirmed booking', async () => {
    stubBookingLists({upcoming: [buildBooking({id: 'booking-7'})]});
    await renderApp({route, profile});

    await user.press(screen.getByText('E-ticket'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Ticket',
      params: {bookingId: 'booking-7'},
    });
  });

  it('shows the rejection reason on a past booking', async () => {
    stubBookingLists({past: [buildRejectedBooking('amount mismatch')]});
    await renderApp({route, profile});

    await user.press(screen.getByRole('radio', {name: 'Past'}));

    expect(
      await screen.findByText('Receipt rejected · amount mismatch'),
    ).toBeOnTheScreen();
  });

  it('shows the progress of a requested refund', async () => {
    const refunds = [buildRefund({status: 'requested'})];
    stubBookingLists({past: [buildRefundableBooking({refunds})]});
    await renderApp({route, profile});

    await user.press(screen.getByRole('radio', {name: 'Past'}));

    expect(
      await screen.findByText('Refund Rp305,000 · In progress'),
    ).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    const firstPage = {items: [buildBooking({id: 'a'})], nextCursor: 'page-2'};
    const secondPage = buildPage([buildBooking({id: 'b'})]);
    api
      .onGet('/bookings')
      .reply(({params}) => [
        200,
        params.cursor === 'page-2' ? secondPage : firstPage,
      ]);
    await renderApp({route, profile});

    fireEvent(screen.getByText('E-ticket'), 'endReached');
    await waitForResponses();

    expect(screen.getAllByText('E-ticket')).toHaveLength(2);
  });

  it('loads the bookings on Retry after a server error', async () => {
    api.onGet('/bookings').reply(500, {code: 'internal_error'});
    await renderApp({route, profile});
    stubBookingLists({upcoming: [buildBooking()]});

    await user.press(screen.getByRole('button', {name: 'Retry'}));

    expect(await screen.findByText('Gresik to Bawean')).toBeOnTheScreen();
  });

  it('shows the cached bookings under a sign-in prompt when the token is gone', async () => {
    stubBookingLists({upcoming: [buildBooking()]});
    const adapters = await renderApp({route, profile});
    await adapters.keychain.clearToken();
    api.resetHistory();

    await renderApp({route, adapters});

    expect(screen.getByText('Sign in again for updates')).toBeOnTheScreen();
    expect(screen.getByText('Gresik to Bawean')).toBeOnTheScreen();
    expect(getRequests('get', '/bookings')).toHaveLength(0);
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../../src/Navigators/navigationRef';
import {
  buildDepartureDraft,
  buildShuttleDraft,
  buildTourDraft,
} from '../../../src/Services/checkoutDraft';
import {buildDeparture, buildPage, buildProfile} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {buildPassengerInput} from '../../support/passengerForms';
import {
  buildCardPayment,
  buildUnpaidBooking,
} from '../../support/paymentBuilders';
import {
  advanceTime,
  api,
  getCurrentRoute,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const passengers = [buildPassengerInput()];
const ferryDraft = buildDepartureDraft(buildDeparture({fareIdr: 150_000}), {
  passengers,
});
const tourDraft = buildTourDraft(
  {
    id: 'tour-1',
    titleId: 'Gili Noko',
    titleEn: '',
    durationHours: 8,
    priceIdr: 350_000,
  },
  {serviceDate: '2027-01-12', pax: 2},
);
const shuttleDraft = buildShuttleDraft(
  {
    id: 'fare-1',
    port: 'island',
    zone: 'Tambak',
    vehicle: 'car',
    priceIdr: 175_000,
  },
  {
    shuttleDirection: 'drop_at_port',
    pickupAt: '2027-01-12T00:00:00.000Z',
    pickupAddress: 'Jl. Raya 12',
    pax: 3,
  },
);

const stubCreation = () =>
  api.onPost('/bookings').reply(201, buildUnpaidBooking());
const stubConflict = (code, params) =>
  api.onPost('/bookings').reply(409, {code, params});
const renderCheckout = params =>
  renderApp({
    profile: buildProfile(),
    route: ['Checkout', {draft: ferryDraft, ...params}],
  });

describe('CheckoutScreen', () => {
  it.each([
    ['ferry', 155_000, ferryDraft],
    ['tour', 705_000, tourDraft],
    ['shuttle', 180_000, shuttleDraft],
  ])(
    'books a %s with expectedTotalIdr=%d',
    async (type, expectedTotalIdr, draft) => {
      stubCreation();
      await renderCheckout({draft});

      await pressButton(/^Pay Rp/);

      expect(getRequests('post', '/bookings')[0].body).toEqual({
        ...draft.input,
        type,
        expectedTotalIdr,
      });
    },
  );

  it('removes Checkout from the stack once the booking exists', async () => {
    stubCreation();
    await renderCheckout();

    await pressButton(/^Pay Rp/);

    expect(navigationRef.getRootState().routes).toMatchObject([
      {name: 'Tabs'},
      {name: 'BankTransfer'},
    ]);
  });

  it('opens the card page once when the method is card', async () => {
    stubCreation();
    api
      .onPost('/payments')
      .reply(201, buildCardPayment({paymentUrl: 'https://pay.test/1'}));
    const {inAppBrowser} = await renderCheckout();

    await user.press(screen.getByText('Pay by card'));
    await pressButton(/^Pay Rp/);
    await advanceTime(5_000);

    expect(inAppBrowser.openPaymentPage.mock.calls).toEqual([
      ['https://pay.test/1'],
    ]);
  });

  it('sends one request for two taps in one frame', async () => {
    stubCreation();
    await renderCheckout();
    const payButton = screen.getByRole('button', {name: /^Pay Rp/});

    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });

    expect(getRequests('post', '/bookings')).toHaveLength(1);
  });

  it('repeats the Idempotency-Key and body on Retry after a timeout', async () => {
    api
      .onPost('/bookings')
      .reply(
        ({signal}) =>
          new Promise(resolve =>
            signal.addEventListener('abort', () => resolve([201])),
          ),
      );
    await renderCheckout();
    await pressButton(/^Pay Rp/);
    await advanceTime(15_000);

    await pressButton('Retry');

    const [first, second] = getRequests('post', '/bookings');
    expect(first.headers['Idempotency-Key']).toEqual(expect.any(String));
    expect(second.headers['Idempotency-Key']).toBe(
      first.headers['Idempotency-Key'],
    );
    expect(second.body).toEqual(first.body);
  });

  it('repeats the Idempotency-Key when Checkout is reopened after a failure', async () => {
    api
      .onPost('/bookings')
      .reply(503, {code: 'service_unavailable', params: {}});
    await renderCheckout();
    await pressButton(/^Pay Rp/);
    await pressButton('Back');
    await act(async () =>
      navigationRef.navigate('Checkout', {draft: ferryDraft}),
    );

    await pressButton(/^Pay Rp/);

    const [first, second] = getRequests('post', '/bookings');
    expect(second.headers['Idempotency-Key']).toBe(
      first.headers['Idempotency-Key'],
    );
  });

  it('shows and sends the new total after price_changed', async () => {
    stubConflict('price_changed', {totalIdr: 170_000, feeIdr: 5_000});
    await renderCheckout();
    await pressButton('Pay Rp155,000');

    await pressButton('Pay Rp170,000');

    expect(screen.getByText('1 × Rp165,000')).toBeOnTheScreen();
    expect(getRequests('post', '/bookings')[1].body.expectedTotalIdr).toBe(
      170_000,
    );
  });

  it('returns to the search with the passengers after insufficient_seats', async () => {
    stubConflict('insufficient_seats', {seatsLeft: 0});
    await renderCheckout();
    await pressButton(/^Pay Rp/);

    await pressButton('Choose another sailing');

    expect(getCurrentRoute()).toMatchObject({
      name: 'DepartureSearch',
      params: {date: '2027-01-12', passengers},
    });
  });

  it('lists the unpaid bookings after unpaid_seat_limit', async () => {
    stubConflict('unpaid_seat_limit', {maxUnpaidSeatCount: 40});
    api
      .onGet('/bookings')
      .reply(200, buildPage([buildUnpaidBooking({pax: 10})]));
    await renderCheckout();
    await pressButton(/^Pay Rp/);

    await pressButton('See unpaid bookings');

    expect(await screen.findByText(/10 passengers/)).toBeOnTheScreen();
  });

  it('offers sign-in again when the traveller leaves it after a 401', async () => {
    api.onPost('/bookings').reply(401, {code: 'unauthorized', params: {}});
    await renderCheckout();
    await pressButton(/^Pay Rp/);
    await screen.findByText('What is your mobile number?');

    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: 'Sign in to continue'}),
    ).toBeOnTheScreen();
  });

  it('reports passengers that were not saved, and leaves Pay enabled', async () => {
    api
      .onPost('/me/passengers')
      .reply(409, {code: 'saved_passenger_limit', params: {maxCount: 50}});

    await renderCheckout({passengersToSave: passengers});

    expect(await screen.findByText(/up to 50 passengers/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Pay Rp/})).toBeEnabled();
  });

  it('saves the passengers again when the connection returns', async () => {
    api.onPost('/me/passengers').networkErrorOnce();
    api.onPost('/me/passengers').reply(201, {});
    api.onGet('/health').reply(200, {});
    await renderCheckout({passengersToSave: passengers});

    await advanceTime(5_000);

    expect(getRequests('post', '/me/passengers')).toHaveLength(2);
  });

  it('disables Pay while offline', async () => {
    const {network} = await renderCheckout();

    act(() => network.setConnected(false));

    expect(screen.getByRole('button', {name: /^Pay Rp/})).toBeDisabled();
  });
});

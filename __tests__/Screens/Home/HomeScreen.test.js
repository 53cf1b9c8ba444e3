import {act, screen} from '@testing-library/react-native';
import {buildBooking, buildPage, buildProfile} from '../../support/builders';
import {buildForecast, buildPlace} from '../../support/guideBuilders';
import {
  api,
  getCurrentRoute,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const profile = buildProfile({name: 'Siti Rahmawati'});
const TRIP_TEXT = 'Next trip · Tue 12 Jan';
const WEATHER_TEXT = 'Waves 0.8–1.0 m today';
const PLACE_TEXT = 'Lake Kastoba';

const stubServerError = path =>
  api.onGet(path).reply(500, {code: 'internal_error'});

describe('HomeScreen', () => {
  beforeEach(() => {
    api.onGet('/bookings').reply(200, buildPage([buildBooking()]));
    api.onGet('/weather').reply(200, {items: buildForecast()});
    api.onGet('/places').reply(200, {items: [buildPlace()]});
  });

  it('invites a guest to book without requesting bookings', async () => {
    await renderApp();

    expect(screen.getByText('Ready to cross?')).toBeOnTheScreen();
    expect(getRequests('get', '/bookings')).toEqual([]);
  });

  it('greets a traveller by first name', async () => {
    await renderApp({profile});

    expect(screen.getByText('Good morning, Siti')).toBeOnTheScreen();
  });

  it('opens the ticket of the next trip', async () => {
    await renderApp({profile});

    await user.press(screen.getByText(TRIP_TEXT));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Ticket',
      params: {bookingId: 'booking-1'},
    });
  });

  it('warns of high waves during the next crossing', async () => {
    api.onGet('/weather').reply(200, {
      items: buildForecast({
        '2027-01-12T00': {waveMaxM: 2.8, warningLevel: 'caution'},
      }),
    });

    await renderApp({profile});

    expect(
      screen.getByText('Waves up to 2.8 m during your crossing'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['/bookings', 'Your trips did not load', [WEATHER_TEXT, PLACE_TEXT]],
    ['/weather', 'The wave forecast did not load', [TRIP_TEXT, PLACE_TEXT]],
    ['/places', 'Destinations did not load', [TRIP_TEXT, WEATHER_TEXT]],
  ])(
    'keeps the other sections when %s fails',
    async (path, errorText, otherTexts) => {
      stubServerError(path);

      await renderApp({profile});

      for (const text of [errorText, ...otherTexts]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
      }
    },
  );

  it('loads a failed section on Retry', async () => {
    stubServerError('/places');
    await renderApp();
    api.onGet('/places').reply(200, {items: [buildPlace()]});

    await user.press(screen.getByRole('button', {name: /^Retry/}));

    expect(await screen.findByText(PLACE_TEXT)).toBeOnTheScreen();
  });

  it('shows one offline label for all sections', async () => {
    const {network} = await renderApp({profile});

    act(() => network.setConnected(false));

    expect(screen.getAllByText(/^Offline – last updated/)).toHaveLength(1);
  });

  it.each([
    ['Ferry', {name: 'DepartureSearch', params: {mode: 'ferry'}}],
    ['Flight', {name: 'DepartureSearch', params: {mode: 'flight'}}],
    ['Tour', {name: 'TourList'}],
    ['Shuttle', {name: 'Shuttle'}],
    [WEATHER_TEXT, {name: 'Weather'}],
    [PLACE_TEXT, {name: 'PlaceDetail'}],
    ['See all', {name: 'Explore'}],
  ])('navigates from "%s" to %j', async (text, expectedRoute) => {
    await renderApp();

    await user.press(screen.getByText(text));

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

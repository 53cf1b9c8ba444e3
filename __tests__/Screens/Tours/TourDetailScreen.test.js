import {act, screen} from '@testing-library/react-native';
import {buildTour} from '../../support/listings';
import {api, getRequests, renderApp, user} from '../../support/renderApp';

const AVAILABILITY_URL = '/tours/tour-1/availability';

const getButton = name => screen.getByRole('button', {name});

function renderScreen({tour = buildTour(), seatsLeftByDate = {}} = {}) {
  api
    .onGet(AVAILABILITY_URL)
    .reply(({params: {date}}) => [
      200,
      {date, seatsLeft: seatsLeftByDate[date] ?? 12},
    ]);
  return renderApp({route: ['TourDetail', {tour}]});
}

describe('TourDetailScreen', () => {
  it('starts on tomorrow in WIB when the UTC date is a day behind', async () => {
    jest.setSystemTime(new Date('2027-01-11T00:30:00+07:00'));

    await renderScreen();

    expect(getRequests('get', AVAILABILITY_URL)[0].params.date).toBe(
      '2027-01-12',
    );
  });

  it('shows the Indonesian itinerary when the English one is empty', async () => {
    await renderScreen({
      tour: buildTour({itineraryId: ['08:00 Berangkat'], itineraryEn: []}),
    });

    expect(screen.getByText('Berangkat')).toBeOnTheScreen();
  });

  it('shows the latest price instead of the one in the route params', async () => {
    api.onGet('/tours').reply(200, {items: [buildTour({priceIdr: 400_000})]});

    await renderScreen({tour: buildTour({priceIdr: 350_000})});

    expect(screen.getByText('Rp405,000')).toBeOnTheScreen();
  });

  it('limits the participant count to seatsLeft', async () => {
    await renderScreen({seatsLeftByDate: {'2027-01-11': 2}});

    await user.press(getButton('Add: Participants'));

    expect(getButton('Add: Participants')).toBeDisabled();
  });

  it('blocks Continue when pax exceeds seatsLeft on another date', async () => {
    await renderScreen({seatsLeftByDate: {'2027-01-12': 1}});
    await user.press(getButton('Add: Participants'));

    await user.press(screen.getByRole('radio', {name: 'Tue 12 Jan 2027'}));

    expect(await screen.findByText(/no room for 2/)).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  it('blocks Continue when the tour has been hidden', async () => {
    api.onGet(AVAILABILITY_URL).reply(404, {code: 'not_found', params: {}});

    await renderApp({route: ['TourDetail', {tour: buildTour()}]});

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  it('disables Continue while offline', async () => {
    const {network} = await renderScreen();

    act(() => network.setConnected(false));

    expect(getButton('Continue')).toBeDisabled();
  });
});

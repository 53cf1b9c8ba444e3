import {act, screen} from '@testing-library/react-native';
import {buildDeparture} from '../../support/builders';
import {
  advanceTime,
  api,
  getRequests,
  renderApp,
  user,
} from '../../support/renderApp';

const route = ['DepartureSearch', {mode: 'ferry', date: '2027-01-12'}];

function stubSearch(items, nextDate = null) {
  api.onGet('/departures').reply(200, {items, nextDate});
}

describe('DepartureSearchScreen', () => {
  it('shows the classes of one voyage in one card', async () => {
    stubSearch([
      buildDeparture({id: 'a', class: 'executive'}),
      buildDeparture({id: 'b', class: 'vip'}),
    ]);

    await renderApp({route});

    expect(screen.getAllByText('Bahari Lestari')).toHaveLength(1);
    expect(screen.getAllByRole('button', {name: /^Book /})).toHaveLength(2);
  });

  it('shows the reason instead of Book on a cancelled voyage', async () => {
    stubSearch([
      buildDeparture({status: 'cancelled', statusReason: 'high_waves'}),
    ]);

    await renderApp({route});

    expect(
      screen.getByText('Cancelled because of high waves.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Book /})).toBeNull();
  });

  it('disables Book when seatsLeft is 0', async () => {
    stubSearch([buildDeparture({seatsLeft: 0})]);

    await renderApp({route});

    expect(screen.getByRole('button', {name: /^Book /})).toBeDisabled();
  });

  it('disables Book while offline', async () => {
    stubSearch([buildDeparture()]);
    const {network} = await renderApp({route});

    act(() => network.setConnected(false));

    expect(screen.getByRole('button', {name: /^Book /})).toBeDisabled();
  });

  it('opens sign-in when a guest presses Book', async () => {
    stubSearch([buildDeparture()]);
    await renderApp({route});

    await user.press(screen.getByRole('button', {name: /^Book /}));

    expect(screen.getByText('What is your mobile number?')).toBeOnTheScreen();
  });

  it('searches nextDate when the traveller accepts it', async () => {
    stubSearch([], '2027-01-15');
    await renderApp({route});

    await user.press(screen.getByText('Next available: Fri 15 Jan'));

    expect(getRequests('get', '/departures').at(-1).params.date).toBe(
      '2027-01-15',
    );
  });

  it('refreshes after 60 s', async () => {
    stubSearch([buildDeparture({seatsLeft: 84})]);
    await renderApp({route});
    stubSearch([buildDeparture({seatsLeft: 4})]);

    await advanceTime(60_000);

    expect(await screen.findByText('Only 4 seats left')).toBeOnTheScreen();
  });

  it('offers Retry after 15 s without a reply', async () => {
    api
      .onGet('/departures')
      .reply(
        ({signal}) =>
          new Promise(resolve =>
            signal.addEventListener('abort', () => resolve([200])),
          ),
      );
    await renderApp({route});

    await advanceTime(15_000);

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });
});

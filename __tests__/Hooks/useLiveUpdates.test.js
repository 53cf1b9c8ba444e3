import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {buildDeparture} from '../support/builders';
import {api, getRequests, renderApp} from '../support/renderApp';

const stubSearch = departure =>
  api.onGet('/departures').reply(200, {items: [departure], nextDate: null});

async function renderLiveSearch() {
  stubSearch(buildDeparture({seatsLeft: 84}));
  const {eventStream} = await renderApp({
    route: ['DepartureSearch', {mode: 'ferry', date: '2027-01-12'}],
  });
  const {
    lastCall: [connection],
    results,
  } = eventStream.openStream.mock;
  return {
    connection,
    closeConnection: results.at(-1).value,
    emitEvent: (name, data) =>
      act(async () => connection.onEvent(name, JSON.stringify(data))),
  };
}

afterEach(() => {
  AppState.currentState = 'active';
});

describe('useLiveUpdates', () => {
  it('updates seatsLeft without another request', async () => {
    const {emitEvent} = await renderLiveSearch();

    await emitEvent('departure', buildDeparture({seatsLeft: 82}));

    expect(screen.getByText('82 seats left')).toBeOnTheScreen();
    expect(getRequests('get', '/departures')).toHaveLength(1);
  });

  it('removes a departure that moved to another date', async () => {
    const {emitEvent} = await renderLiveSearch();

    await emitEvent(
      'departure',
      buildDeparture({departAt: '2027-01-13T02:00:00.000Z'}),
    );

    expect(screen.getByText('No sailings on this day')).toBeOnTheScreen();
  });

  it('removes a deleted departure', async () => {
    const {emitEvent} = await renderLiveSearch();

    await emitEvent('departure_deleted', {id: 'departure-1'});

    expect(screen.getByText('No sailings on this day')).toBeOnTheScreen();
  });

  it('refetches when a connection opens', async () => {
    const {connection} = await renderLiveSearch();
    stubSearch(buildDeparture({seatsLeft: 60}));

    await act(async () => connection.onOpen());

    expect(await screen.findByText('60 seats left')).toBeOnTheScreen();
  });

  it('closes the stream in the background', async () => {
    AppState.addEventListener.mockClear();
    const {closeConnection} = await renderLiveSearch();

    AppState.currentState = 'background';
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );

    expect(closeConnection).toHaveBeenCalled();
  });
});

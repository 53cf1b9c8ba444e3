import {screen} from '@testing-library/react-native';
import {buildDeparture} from '../support/builders';
import {advanceTime, api, getRequests, renderApp} from '../support/renderApp';

const route = ['DepartureSearch', {mode: 'ferry', date: '2027-01-12'}];

const replyAfter = (delayMs, body) => () =>
  new Promise(resolve => setTimeout(() => resolve([200, body]), delayMs));

describe('useConnectivity', () => {
  it('reloads an open screen when the server answers again', async () => {
    api.onGet('/departures').networkError();
    api.onGet('/health').networkError();
    await renderApp({route});
    api
      .onGet('/departures')
      .reply(200, {items: [buildDeparture()], nextDate: null});
    api.onGet('/health').reply(200, {status: 'ok'});

    await advanceTime(5_000);

    expect(await screen.findByText('Bahari Lestari')).toBeOnTheScreen();
  });

  it('does not refetch in a loop when only one endpoint is unreachable', async () => {
    api.onGet('/departures').networkError();
    api.onGet('/places').reply(replyAfter(100, {items: []}));
    api.onGet('/health').reply(200, {status: 'ok'});
    await renderApp({route});

    await advanceTime(4_000);

    expect(getRequests('get', '/departures').length).toBeLessThanOrEqual(3);
  });
});

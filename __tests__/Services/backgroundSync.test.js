import {loadStore} from '../../src/Reducers/store';
import {searchDepartures} from '../../src/Services/Api/departuresApi';
import {runBackgroundSync, syncStore} from '../../src/Services/backgroundSync';
import {buildBooking, buildPage, buildProfile} from '../support/builders';
import {
  createFakeAdapters,
  createSignedInAdapters,
} from '../support/fakeAdapters';
import {buildNotification, stubInbox} from '../support/notifications';
import {api, getRequests} from '../support/renderApp';

describe('background sync', () => {
  it('stores the tickets of upcoming bookings', async () => {
    api.onGet('/bookings').reply(200, buildPage([buildBooking()]));
    const adapters = await createSignedInAdapters(buildProfile());

    await runBackgroundSync(adapters);

    expect(
      await adapters.storage.getItem('v1/cache/getBooking("booking-1")'),
    ).toContain('7KQ4M9XD2H');
  });

  it('shows a new notification once over two runs', async () => {
    stubInbox([buildNotification()]);
    const adapters = await createSignedInAdapters(buildProfile());

    await runBackgroundSync(adapters);
    await runBackgroundSync(adapters);

    expect(adapters.notifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('refreshes cached searches of today or later', async () => {
    api.onGet('/departures').reply(200, {items: [], nextDate: null});
    const store = await loadStore(createFakeAdapters());
    await store.dispatch(searchDepartures.initiate({date: '2027-01-09'}));
    await store.dispatch(searchDepartures.initiate({date: '2027-01-10'}));
    api.resetHistory();

    await syncStore(store);

    expect(getRequests('get', '/departures')).toMatchObject([
      {params: {date: '2027-01-10'}},
    ]);
  });

  it('requests nothing personal for a guest', async () => {
    await runBackgroundSync(createFakeAdapters());

    expect(api.history.get).toEqual([]);
  });
});

import {selectCachedQueries} from '../Reducers/offlineCacheSlice';
import {selectIsSignedIn} from '../Reducers/sessionSlice';
import {getServerTime} from '../Reducers/settingsSlice';
import {loadStore} from '../Reducers/store';
import {listUpcomingBookings} from './Api/bookingsApi';
import {searchDepartures} from './Api/departuresApi';
import {listNotifications} from './Api/notificationsApi';
import {getWibDate} from './dateTime';
import {displayNewNotifications} from './notifications';

const MAX_SEARCH_COUNT = 3;

const refreshQuery = (endpoint, argument) =>
  endpoint.initiate(argument, {subscribe: false, forceRefetch: true});

function selectRecentSearches(state) {
  const today = getWibDate(getServerTime(state));
  return selectCachedQueries(state, searchDepartures.name)
    .map(({argument}) => argument)
    .filter(({date}) => date >= today)
    .slice(0, MAX_SEARCH_COUNT);
}

async function syncAccount({dispatch}) {
  const [inbox] = await Promise.all([
    dispatch(refreshQuery(listNotifications)),
    dispatch(refreshQuery(listUpcomingBookings)),
  ]);
  if (inbox.data) {
    await dispatch(displayNewNotifications(inbox.data.pages[0].items));
  }
}

/** Refreshes recent searches, bookings and their tickets, and shows new notifications. */
export async function syncStore(store) {
  const state = store.getState();
  await Promise.all([
    ...selectRecentSearches(state).map(search =>
      store.dispatch(refreshQuery(searchDepartures, search)),
    ),
    selectIsSignedIn(state) && syncAccount(store),
  ]);
  await store.flushWrites();
}

/** The same sync for Android's headless task, which runs without the app. */
export async function runBackgroundSync(deviceAdapters) {
  await syncStore(await loadStore(deviceAdapters));
}

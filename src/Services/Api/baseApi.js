import {createApi} from '@reduxjs/toolkit/query/react';
import {
  selectIsServerReachable,
  setServerReachable,
} from '../../Reducers/networkSlice';
import {cacheResponses} from '../../Reducers/offlineCacheSlice';
import {expireSession, selectToken} from '../../Reducers/sessionSlice';
import {getServerTime, setClockOffset} from '../../Reducers/settingsSlice';
import {cacheBookings} from '../cachedBookings';
import {sendRequest} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * An endpoint's `extraOptions`. Without them, nothing of its response is stored on the phone.
 * @typedef {object} CacheOptions
 * @property {'public' | 'personal'} [cacheScope] Stores the response; of a list, the first page.
 * @property {(data: object) => Schemas['Booking'][]} [selectOwnBookings]
 *   Stores each of these bookings, with its ticket, as the response of `getBooking`.
 */

function storeResponse(
  {dispatch, getState, queryCacheKey},
  {cacheScope, selectOwnBookings},
  data,
) {
  const savedAt = getServerTime(getState());
  if (selectOwnBookings) {
    dispatch(cacheBookings(selectOwnBookings(data), savedAt));
  }
  if (cacheScope) {
    dispatch(
      cacheResponses({
        scope: cacheScope,
        savedAt,
        dataByKey: {[queryCacheKey]: data},
      }),
    );
  }
}

async function runBaseQuery(request, api, cacheOptions = {}) {
  const {dispatch, getState, extra: deviceAdapters} = api;
  // A public response is the same for everyone, so it needs no session look-up.
  const token =
    cacheOptions.cacheScope === 'public' ? null : selectToken(getState());
  // A reply that arrives after a sign-out must not change the next session.
  const isSessionUnchanged = () =>
    token === null || token === selectToken(getState());
  const isRecoveryAttempt = !selectIsServerReachable(getState());

  // Going online refetches every query. If a reply to an earlier request counted,
  // one failing endpoint beside a working one would repeat that without pause.
  function reportReachability(isReachable) {
    if (!isReachable || isRecoveryAttempt) {
      dispatch(setServerReachable(isReachable));
    }
  }

  try {
    const {data, headers} = await sendRequest({
      ...request,
      baseURL: deviceAdapters.appInfo.apiUrl,
      headers: {...request.headers, Authorization: token && `Bearer ${token}`},
    });
    reportReachability(true);
    if (headers.date) {
      dispatch(setClockOffset(Date.parse(headers.date) - Date.now()));
    }
    if (isSessionUnchanged() && !request.params?.cursor) {
      storeResponse(api, cacheOptions, data);
    }
    return {data: data || null};
  } catch (error) {
    if (error.code !== 'timeout') {
      reportReachability(error.code !== 'network_unreachable');
    }
    if (error.status === 401 && token && isSessionUnchanged()) {
      dispatch(expireSession());
    }
    return {error};
  }
}

/** Each resource's module injects its endpoints into this API. */
export const baseApi = createApi({
  baseQuery: runBaseQuery,
  tagTypes: [
    'Bookings',
    'Departures',
    'Listings',
    'Notifications',
    'Operator',
    'SavedPassengers',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list that has `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

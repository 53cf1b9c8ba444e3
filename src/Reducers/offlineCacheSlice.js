/**
 * The responses that are kept on the phone, by query cache key.
 * An entry is `{scope, data, savedAt, size}`.
 */
import {createSlice} from '@reduxjs/toolkit';
import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query/react';
import {clearPersonalData} from './sessionSlice';

// Each scope has its own limits, so that browsing never evicts a ticket.
// Sizes are in characters of JSON.
const SCOPE_LIMITS = {
  public: {maxEntryCount: 60, maxSize: 1_000_000},
  personal: {maxEntryCount: 300, maxSize: 2_000_000},
};

export const buildCacheKey = (endpointName, queryArgs) =>
  defaultSerializeQueryArgs({endpointName, queryArgs});

const listNewestFirst = state =>
  Object.entries(state).sort(
    ([, first], [, second]) => second.savedAt - first.savedAt,
  );

function evictOldestEntries(state, scope) {
  const {maxEntryCount, maxSize} = SCOPE_LIMITS[scope];
  const newestFirst = listNewestFirst(state).filter(
    ([, entry]) => entry.scope === scope,
  );
  let totalSize = 0;
  newestFirst.forEach(([key, entry], index) => {
    totalSize += entry.size;
    if (index >= maxEntryCount || totalSize > maxSize) {
      delete state[key];
    }
  });
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {},
  reducers: {
    /** The payload is `{scope, savedAt, dataByKey}`. */
    cacheResponses(state, {payload: {scope, savedAt, dataByKey}}) {
      for (const [key, data] of Object.entries(dataByKey)) {
        state[key] = {scope, data, savedAt, size: JSON.stringify(data).length};
      }
      evictOldestEntries(state, scope);
    },
    replaceCachedData(state, {payload: {key, data}}) {
      Object.assign(state[key], {data, size: JSON.stringify(data).length});
    },
  },
  extraReducers: builder => {
    builder.addCase(clearPersonalData, state =>
      Object.fromEntries(
        Object.entries(state).filter(([, entry]) => entry.scope === 'public'),
      ),
    );
  },
  selectors: {
    selectCacheEntry: (state, key) => state[key],
    /** Returns `{argument, data}` for each entry of an endpoint, newest first. */
    selectCachedQueries: (state, endpointName) =>
      listNewestFirst(state)
        .filter(([key]) => key.startsWith(`${endpointName}(`))
        .map(([key, {data}]) => ({
          argument: JSON.parse(key.slice(endpointName.length + 1, -1)),
          data,
        })),
  },
});

export const {cacheResponses, replaceCachedData} = offlineCacheSlice.actions;
export const {selectCacheEntry, selectCachedQueries} =
  offlineCacheSlice.selectors;

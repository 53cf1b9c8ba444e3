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

function evictOldestEntries(state, scope) {
  const {maxEntryCount, maxSize} = SCOPE_LIMITS[scope];
  const newestFirst = Object.entries(state)
    .filter(([, entry]) => entry.scope === scope)
    .sort(([, first], [, second]) => second.savedAt - first.savedAt);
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
  },
});

export const {cacheResponses} = offlineCacheSlice.actions;
export const {selectCacheEntry} = offlineCacheSlice.selectors;

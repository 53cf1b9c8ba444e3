import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {buildCacheKey, selectCacheEntry} from '../Reducers/offlineCacheSlice';
import {selectClockOffsetMs} from '../Reducers/settingsSlice';

/**
 * What ResourceView and ResourceList take.
 * @typedef {object} Resource
 * @property {object} [data] The latest response, from the network or the offline cache.
 * @property {number} [updatedAt] When the server sent `data`.
 * @property {import('../Services/Api/httpClient').ApiError} [error] Of the latest request.
 * @property {boolean} isFetching
 * @property {() => Promise<unknown>} refetch
 * @property {() => void} [fetchNextPage] Present while a list has more pages.
 */

function useQueryOptions({skip = false, pollingInterval = 0}) {
  const isFocused = useIsFocused();
  return {
    skip,
    pollingInterval: isFocused ? pollingInterval : 0,
    skipPollingIfUnfocused: true,
  };
}

// Tabs and covered screens stay mounted, so coming back to one does not refetch by itself.
function useRefetchOnReturn({refetch, isUninitialized}) {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  useEffect(() => {
    if (isFocused && !wasFocused.current && !isUninitialized) {
      refetch();
    }
    wasFocused.current = isFocused;
  }, [isFocused, isUninitialized, refetch]);
}

function useCachedResource(endpoint, argument, query) {
  const cacheKey = buildCacheKey(endpoint.name, argument);
  const cacheEntry = useSelector(state => selectCacheEntry(state, cacheKey));
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  useRefetchOnReturn(query);
  return {
    data: cacheEntry?.data,
    updatedAt:
      cacheEntry?.savedAt ??
      (query.fulfilledTimeStamp && query.fulfilledTimeStamp + clockOffsetMs),
    error: query.isError ? query.error : undefined,
    isFetching: query.isFetching,
    refetch: async () => !query.isUninitialized && query.refetch(),
  };
}

/**
 * Reads a query endpoint. Its cached copy renders at once while the network refreshes it.
 * @param {{skip?: boolean, pollingInterval?: number}} [options] `skip` still returns the cached copy.
 * @returns {Resource}
 */
export function useResource(endpoint, argument, options = {}) {
  const query = endpoint.useQuery(argument, useQueryOptions(options));
  const resource = useCachedResource(endpoint, argument, query);
  // The offline cache is never the older copy: other endpoints and events also write to it.
  return {...resource, data: resource.data ?? query.currentData};
}

/**
 * Like `useResource`, for an infinite query. `data` is the first page with every loaded item.
 * @returns {Resource}
 */
export function usePagedResource(endpoint, argument, options = {}) {
  const query = endpoint.useInfiniteQuery(argument, useQueryOptions(options));
  const resource = useCachedResource(endpoint, argument, query);
  const pages = query.currentData?.pages;
  return {
    ...resource,
    data: pages
      ? {...pages[0], items: pages.flatMap(page => page.items)}
      : resource.data,
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}

import {setupListeners} from '@reduxjs/toolkit/query/react';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {
  selectIsOffline,
  selectNeedsHealthCheck,
  setConnected,
} from '../Reducers/networkSlice';
import {useGetHealthQuery} from '../Services/Api/systemApi';
import {useDeviceAdapters} from './useDeviceAdapters';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

function subscribeToRefetchTriggers(store, {onFocus, onFocusLost, onOnline}) {
  const appStateSubscription = AppState.addEventListener('change', appState =>
    store.dispatch(appState === 'active' ? onFocus() : onFocusLost()),
  );
  let wasOffline = false;
  const unsubscribeFromStore = store.subscribe(() => {
    const isBackOnline = wasOffline && !selectIsOffline(store.getState());
    wasOffline = selectIsOffline(store.getState());
    if (isBackOnline) {
      store.dispatch(onOnline());
    }
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}

/** Tracks the offline state, and refetches open queries on reconnection and on foregrounding. */
export function useConnectivity() {
  const store = useStore();
  const {network} = useDeviceAdapters();
  const needsHealthCheck = useSelector(selectNeedsHealthCheck);

  useGetHealthQuery(undefined, {
    skip: !needsHealthCheck,
    pollingInterval: HEALTH_CHECK_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    refetchOnMountOrArgChange: HEALTH_CHECK_INTERVAL_MS / 1_000,
  });

  useEffect(
    () =>
      network.subscribeToConnectivity(isConnected =>
        store.dispatch(setConnected(isConnected)),
      ),
    [network, store],
  );

  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, actions) =>
        subscribeToRefetchTriggers(store, actions),
      ),
    [store],
  );
}

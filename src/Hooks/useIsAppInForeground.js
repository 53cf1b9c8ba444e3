import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** Tells whether the app is on screen. A system dialog above it does not count as leaving. */
export const useIsAppInForeground = () =>
  useSyncExternalStore(subscribeToAppState, isInForeground);

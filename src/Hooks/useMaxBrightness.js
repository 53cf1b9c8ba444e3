import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDeviceAdapters} from './useDeviceAdapters';

function maximizeWhileActive(brightness) {
  // Restore at `inactive` already: iOS ignores a change from an app in the background.
  const applyBrightness = appState =>
    appState === 'active'
      ? brightness.maximizeBrightness()
      : brightness.restoreBrightness();
  applyBrightness(AppState.currentState);
  const subscription = AppState.addEventListener('change', applyBrightness);
  return () => {
    subscription.remove();
    brightness.restoreBrightness();
  };
}

/** Keeps the display at full brightness while `isEnabled`, the screen is focused and the app is active. */
export function useMaxBrightness(isEnabled) {
  const {brightness} = useDeviceAdapters();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isEnabled && isFocused) {
      return maximizeWhileActive(brightness);
    }
  }, [brightness, isEnabled, isFocused]);
}

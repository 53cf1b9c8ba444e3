import {useCallback, useEffect, useState} from 'react';
import {useDeviceAdapters} from './useDeviceAdapters';

/**
 * Asks for the camera on mount. `status` is `pending`, `granted`, `denied` or `unavailable`.
 * It does not ask again on foregrounding: Android's permission dialog itself backgrounds the app.
 */
export function useCameraAccess() {
  const {camera} = useDeviceAdapters();
  const [status, setStatus] = useState('pending');

  const requestAccess = useCallback(
    () =>
      camera
        .requestPermission()
        .then(setStatus, () => setStatus('unavailable')),
    [camera],
  );

  useEffect(() => {
    requestAccess();
  }, [requestAccess]);

  return {
    status,
    requestAccess,
    markUnavailable: () => setStatus('unavailable'),
  };
}

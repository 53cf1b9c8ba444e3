import {useEffect, useRef} from 'react';
import {useSelector, useStore} from 'react-redux';
import {useAccountSync} from '../Hooks/useAccountSync';
import {useConnectivity} from '../Hooks/useConnectivity';
import {useDeviceAdapters} from '../Hooks/useDeviceAdapters';
import {useLiveUpdates} from '../Hooks/useLiveUpdates';
import {selectIsSessionExpired} from '../Reducers/sessionSlice';
import {useGetConfigQuery} from '../Services/Api/systemApi';
import {syncStore} from '../Services/backgroundSync';
import {navigationRef} from './navigationRef';

// Only a new 401 opens sign-in. At the next launch the saved tickets come first.
function useSignInOnExpiry() {
  const isExpired = useSelector(selectIsSessionExpired);
  const wasExpired = useRef(isExpired);
  useEffect(() => {
    if (isExpired && !wasExpired.current) {
      navigationRef.navigate('SignIn');
    }
    wasExpired.current = isExpired;
  }, [isExpired]);
}

function openPressedNotification({bookingId}) {
  if (bookingId) {
    navigationRef.navigate('BookingDetail', {bookingId});
  } else {
    navigationRef.navigate('Inbox');
  }
}

function useNotificationPresses() {
  const {notifications} = useDeviceAdapters();
  useEffect(() => {
    notifications
      .getInitialPress()
      .then(press => press && openPressedNotification(press));
    return notifications.subscribeToPress(openPressedNotification);
  }, [notifications]);
}

function useBackgroundSync() {
  const store = useStore();
  const {backgroundFetch} = useDeviceAdapters();
  useEffect(() => {
    backgroundFetch.scheduleTask(() => syncStore(store));
  }, [backgroundFetch, store]);
}

/** Runs the work that belongs to no screen, once navigation is ready. It renders nothing. */
export function AppServices() {
  useConnectivity();
  useGetConfigQuery();
  useAccountSync();
  useLiveUpdates();
  useBackgroundSync();
  useNotificationPresses();
  useSignInOnExpiry();
  return null;
}

import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {useConnectivity} from '../Hooks/useConnectivity';
import {
  selectIsSessionExpired,
  selectIsSignedIn,
} from '../Reducers/sessionSlice';
import {useGetProfileQuery} from '../Services/Api/profileApi';
import {useGetConfigQuery} from '../Services/Api/systemApi';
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

/** Runs the work that belongs to no screen, once navigation is ready. It renders nothing. */
export function AppServices() {
  const isSignedIn = useSelector(selectIsSignedIn);
  useConnectivity();
  useGetConfigQuery();
  useGetProfileQuery(undefined, {skip: !isSignedIn});
  useSignInOnExpiry();
  return null;
}

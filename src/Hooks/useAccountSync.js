import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsSignedIn, selectProfile} from '../Reducers/sessionSlice';
import {listUpcomingBookings} from '../Services/Api/bookingsApi';
import {listNotifications} from '../Services/Api/notificationsApi';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../Services/Api/profileApi';
import {displayNewNotifications} from '../Services/notifications';
import {useIsOffline} from './useIsOffline';

// The server writes notifications and SMS in the profile's language.
function useLanguageSync() {
  const {language} = useTranslation().i18n;
  const isOffline = useIsOffline();
  const isOutdated = useSelector(
    state =>
      selectIsSignedIn(state) && selectProfile(state).language !== language,
  );
  const [updateProfile] = useUpdateProfileMutation();

  useEffect(() => {
    if (isOutdated && !isOffline) {
      updateProfile({language});
    }
  }, [isOffline, isOutdated, language, updateProfile]);
}

/** Keeps the profile, the cached tickets and the notifications current on every screen. */
export function useAccountSync() {
  const dispatch = useDispatch();
  const options = {skip: !useSelector(selectIsSignedIn)};
  useGetProfileQuery(undefined, options);
  listUpcomingBookings.useInfiniteQuerySubscription(undefined, options);
  const {currentData: inbox} = listNotifications.useInfiniteQuery(
    undefined,
    options,
  );
  useLanguageSync();

  useEffect(() => {
    if (inbox) {
      dispatch(displayNewNotifications(inbox.pages[0].items));
    }
  }, [dispatch, inbox]);
}

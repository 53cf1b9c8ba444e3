import {
  clearPersonalData,
  selectIsSignedIn,
  selectProfile,
  setSession,
} from '../Reducers/sessionSlice';
import {
  ensureInstallationId,
  selectInstallationId,
} from '../Reducers/settingsSlice';
import {authApi} from './Api/authApi';
import {baseApi} from './Api/baseApi';
import {profileApi} from './Api/profileApi';

/** A thunk that removes everything personal from the phone. */
export const eraseLocalAccount =
  () =>
  async (dispatch, getState, {notifications}) => {
    dispatch(clearPersonalData());
    dispatch(baseApi.util.resetApiState());
    await notifications.cancelAllNotifications();
  };

/** A thunk that stores a new session. Another person's saved data is removed first. */
export const startSession =
  ({token, profile}) =>
  async (dispatch, getState) => {
    const previousProfile = selectProfile(getState());
    if (previousProfile && previousProfile.id !== profile.id) {
      await dispatch(eraseLocalAccount());
    }
    dispatch(setSession({token, profile}));
    dispatch(ensureInstallationId());
    await dispatch(
      profileApi.endpoints.registerPushToken.initiate(
        selectInstallationId(getState()),
      ),
    );
  };

/** A thunk that signs out. Without a connection the token is discarded, but not revoked. */
export const signOut = () => async (dispatch, getState) => {
  if (selectIsSignedIn(getState())) {
    await dispatch(authApi.endpoints.revokeSession.initiate());
  }
  await dispatch(eraseLocalAccount());
};

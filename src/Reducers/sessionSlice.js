/**
 * Who is signed in. After a 401 the token is gone but the profile stays, so that the
 * traveller's saved tickets remain reachable.
 */
import {createSlice} from '@reduxjs/toolkit';

const initialState = {token: null, profile: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (state, {payload: {token, profile}}) => ({token, profile}),
    setProfile(state, {payload: profile}) {
      if (state.profile?.id === profile.id) {
        state.profile = profile;
      }
    },
    expireSession(state) {
      state.token = null;
    },
    /** Every slice that holds personal data resets on this action. */
    clearPersonalData: () => initialState,
  },
  selectors: {
    selectToken: state => state.token,
    selectProfile: state => state.profile,
    selectIsSignedIn: state => state.token !== null,
    selectIsSessionExpired: state =>
      state.token === null && state.profile !== null,
  },
});

export const {setSession, setProfile, expireSession, clearPersonalData} =
  sessionSlice.actions;
export const {
  selectToken,
  selectProfile,
  selectIsSignedIn,
  selectIsSessionExpired,
} = sessionSlice.selectors;

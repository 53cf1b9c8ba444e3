/** The app is offline when the phone has no connection or the server cannot be reached. */
import {createSlice} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: {isConnected: true, isServerReachable: true},
  reducers: {
    setConnected(state, {payload}) {
      state.isConnected = payload;
    },
    setServerReachable(state, {payload}) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsServerReachable: state => state.isServerReachable,
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
    selectNeedsHealthCheck: state =>
      state.isConnected && !state.isServerReachable,
  },
});

export const {setConnected, setServerReachable} = networkSlice.actions;
export const {
  selectIsOffline,
  selectIsServerReachable,
  selectNeedsHealthCheck,
} = networkSlice.selectors;

/** Values that belong to the phone, and so outlast a sign-out. */
import {createSlice, nanoid} from '@reduxjs/toolkit';

// The Date header has one-second resolution and arrives late on a slow link.
const CLOCK_TOLERANCE_MS = 3_000;

export const settingsSlice = createSlice({
  name: 'settings',
  // A null language follows the device.
  initialState: {
    language: null,
    clockOffsetMs: 0,
    installationId: null,
    isNotificationPermissionRequested: false,
  },
  reducers: {
    setLanguage(state, {payload: language}) {
      state.language = language;
    },
    markPermissionRequested(state) {
      state.isNotificationPermissionRequested = true;
    },
    ensureInstallationId: {
      prepare: () => ({payload: nanoid()}),
      reducer(state, {payload: newId}) {
        state.installationId ??= newId;
      },
    },
    setClockOffset(state, {payload: offsetMs}) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
  },
  selectors: {
    selectInstallationId: state => state.installationId,
    selectIsPermissionRequested: state =>
      state.isNotificationPermissionRequested,
    selectLanguage: state => state.language,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const {
  setLanguage,
  setClockOffset,
  markPermissionRequested,
  ensureInstallationId,
} = settingsSlice.actions;
export const {
  selectLanguage,
  selectClockOffsetMs,
  selectInstallationId,
  selectIsPermissionRequested,
} = settingsSlice.selectors;

/** Returns the server's time in epoch milliseconds. Components use `useServerNow`. */
export const getServerTime = state => Date.now() + selectClockOffsetMs(state);

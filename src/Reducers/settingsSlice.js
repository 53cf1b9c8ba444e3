/** Values that belong to the phone, and so outlast a sign-out. */
import {createSlice} from '@reduxjs/toolkit';

// The Date header has one-second resolution and arrives late on a slow link.
const CLOCK_TOLERANCE_MS = 3_000;

export const settingsSlice = createSlice({
  name: 'settings',
  // A null language follows the device.
  initialState: {language: null, clockOffsetMs: 0},
  reducers: {
    setLanguage(state, {payload: language}) {
      state.language = language;
    },
    setClockOffset(state, {payload: offsetMs}) {
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = offsetMs;
      }
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const {setLanguage, setClockOffset} = settingsSlice.actions;
export const {selectLanguage, selectClockOffsetMs} = settingsSlice.selectors;

/** The IDs of the notifications that this phone has already handled, so that each shows once. */
import {createSlice} from '@reduxjs/toolkit';
import {clearPersonalData} from './sessionSlice';

// Ten pages of the inbox. A sync only ever reads the first page.
const MAX_HANDLED_ID_COUNT = 200;
const initialState = {handledIds: []};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    addHandledIds(state, {payload: ids}) {
      state.handledIds = [...state.handledIds, ...ids].slice(
        -MAX_HANDLED_ID_COUNT,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(clearPersonalData, () => initialState);
  },
  selectors: {selectHandledIds: state => state.handledIds},
});

export const {addHandledIds} = notificationsSlice.actions;
export const {selectHandledIds} = notificationsSlice.selectors;

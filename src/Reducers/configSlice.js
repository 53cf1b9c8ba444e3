/** The last response of `GET /config`. It is null until the app has been online once. */
import {createSlice} from '@reduxjs/toolkit';
import {systemApi} from '../Services/Api/systemApi';

export const configSlice = createSlice({
  name: 'config',
  initialState: null,
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      systemApi.endpoints.getConfig.matchFulfilled,
      (state, {payload}) => payload,
    );
  },
  selectors: {selectConfig: state => state},
});

export const {selectConfig} = configSlice.selectors;

/**
 * The latest booking request that has not succeeded. It outlasts the Checkout screen, so that
 * going back and paying again after a lost response still makes one booking. It holds full ID
 * numbers, and is never saved on the phone.
 */
import {createSlice, isAnyOf, nanoid} from '@reduxjs/toolkit';
import {bookingsApi} from '../Services/Api/bookingsApi';
import {clearPersonalData} from './sessionSlice';

const initialState = {inputJson: null, idempotencyKey: null};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {setAttempt: (state, {payload}) => payload},
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        bookingsApi.endpoints.createBooking.matchFulfilled,
        clearPersonalData,
      ),
      () => initialState,
    );
  },
});

/** A thunk that returns the key of the unfinished attempt with this BookingInput, or a new key. */
export const resolveIdempotencyKey = input => (dispatch, getState) => {
  const inputJson = JSON.stringify(input);
  if (getState().checkout.inputJson !== inputJson) {
    dispatch(
      checkoutSlice.actions.setAttempt({inputJson, idempotencyKey: nanoid()}),
    );
  }
  return getState().checkout.idempotencyKey;
};

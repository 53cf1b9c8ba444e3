/** The copy of each of the traveller's bookings that is kept on the phone. */
import {
  buildCacheKey,
  replaceCachedData,
  selectCacheEntry,
} from '../Reducers/offlineCacheSlice';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

const buildBookingKey = bookingId => buildCacheKey('getBooking', bookingId);

/** @returns {Booking | undefined} */
export const selectCachedBooking = (state, bookingId) =>
  selectCacheEntry(state, buildBookingKey(bookingId))?.data;

/**
 * Returns an `onQueryStarted` that merges the response into its cached booking. On a weak signal
 * the booking refreshes late, and until then it must not offer a step that is already done.
 * @param {(booking: Booking, response: {bookingId: string}) => Booking} mergeResponse
 */
export const createBookingUpdater =
  mergeResponse =>
  async (argument, {dispatch, getState, queryFulfilled}) => {
    // The caller's hook reports a failure.
    const {data} = await queryFulfilled.catch(() => ({}));
    const booking = data && selectCachedBooking(getState(), data.bookingId);
    if (booking) {
      dispatch(
        replaceCachedData({
          key: buildBookingKey(booking.id),
          data: mergeResponse(booking, data),
        }),
      );
    }
  };

/** The copy of each of the traveller's bookings that is kept on the phone. */
import {
  buildCacheKey,
  cacheResponses,
  replaceCachedData,
  selectCacheEntry,
} from '../Reducers/offlineCacheSlice';

/** @typedef {import('./Api/baseApi').Schemas['Booking']} Booking */

const buildBookingKey = bookingId => buildCacheKey('getBooking', bookingId);

/** @returns {Booking | undefined} */
export const selectCachedBooking = (state, bookingId) =>
  selectCacheEntry(state, buildBookingKey(bookingId))?.data;

// No status leads back to awaiting_payment, so such a response is older than the cached copy.
const isOutdated = (booking, cachedBooking = booking) =>
  booking.status === 'awaiting_payment' &&
  cachedBooking.status !== 'awaiting_payment';

/** A thunk that stores each booking, unless a slow response would ask for its payment again. */
export const cacheBookings = (bookings, savedAt) => (dispatch, getState) => {
  const entries = bookings
    .filter(
      booking =>
        !isOutdated(booking, selectCachedBooking(getState(), booking.id)),
    )
    .map(booking => [buildBookingKey(booking.id), booking]);
  dispatch(
    cacheResponses({
      scope: 'personal',
      savedAt,
      dataByKey: Object.fromEntries(entries),
    }),
  );
};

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

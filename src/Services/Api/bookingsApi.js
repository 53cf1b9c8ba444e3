import {baseApi, CURSOR_PAGINATION} from './baseApi';

/** @typedef {import('./baseApi').Schemas['Booking']} Booking */

// The largest page, so that one sync stores every upcoming ticket.
const UPCOMING_PAGE_SIZE = 100;

const buildBookingMutation = query => ({
  query,
  invalidatesTags: ['Bookings', 'Departures'],
  extraOptions: {selectOwnBookings: booking => [booking]},
});

export const bookingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: Booking[], nextCursor: string | null}} */
    listUpcomingBookings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({
        url: '/bookings',
        params: {segment: 'upcoming', limit: UPCOMING_PAGE_SIZE, cursor},
      }),
      providesTags: ['Bookings'],
      extraOptions: {
        cacheScope: 'personal',
        selectOwnBookings: page => page.items,
      },
    }),

    /** @returns {{items: Booking[], nextCursor: string | null}} */
    listPastBookings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({
        url: '/bookings',
        params: {segment: 'past', cursor},
      }),
      providesTags: ['Bookings'],
      extraOptions: {
        cacheScope: 'personal',
        selectOwnBookings: page => page.items,
      },
    }),

    /** @returns {Booking} */
    getBooking: build.query({
      query: bookingId => ({url: `/bookings/${bookingId}`}),
      providesTags: ['Bookings'],
      extraOptions: {selectOwnBookings: booking => [booking]},
    }),

    /** @returns {{items: import('./baseApi').Schemas['Departure'][], nextCursor: string | null}} */
    listRebookingOptions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: bookingId, pageParam: cursor}) => ({
        url: `/bookings/${bookingId}/rebooking-options`,
        params: {cursor},
      }),
      providesTags: ['Departures'],
    }),

    /** @param {{idempotencyKey: string, input: import('./baseApi').Schemas['BookingInput']}} checkout */
    createBooking: build.mutation(
      buildBookingMutation(({idempotencyKey, input}) => ({
        method: 'POST',
        url: '/bookings',
        headers: {'Idempotency-Key': idempotencyKey},
        data: input,
      })),
    ),

    cancelUnpaidBooking: build.mutation(
      buildBookingMutation(bookingId => ({
        method: 'POST',
        url: `/bookings/${bookingId}/cancellation`,
      })),
    ),

    rebookBooking: build.mutation(
      buildBookingMutation(({bookingId, departureId}) => ({
        method: 'POST',
        url: `/bookings/${bookingId}/rebooking`,
        data: {departureId},
      })),
    ),
  }),
});

export const {
  listUpcomingBookings,
  listPastBookings,
  getBooking,
  listRebookingOptions,
} = bookingsApi.endpoints;
export const {
  useCreateBookingMutation,
  useCancelUnpaidBookingMutation,
  useRebookBookingMutation,
} = bookingsApi;

import {baseApi} from './baseApi';

/** @typedef {import('./baseApi').Schemas['Booking']} Booking */

const buildBookingMutation = subresource => ({
  query: ({bookingId, ...data}) => ({
    method: 'POST',
    url: `/operator/bookings/${bookingId}/${subresource}`,
    data,
  }),
  invalidatesTags: ['Operator', 'Bookings', 'Departures'],
});

const operatorBookingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: Booking[]}} */
    searchBookings: build.query({
      query: query => ({url: '/operator/bookings', params: {query}}),
      providesTags: ['Operator'],
    }),

    /** @returns {Booking} */
    getAnyBooking: build.query({
      query: bookingId => ({url: `/operator/bookings/${bookingId}`}),
      providesTags: ['Operator'],
    }),

    /**
     * @param {{bookingId: string, reason: string}} cancellation
     * @returns {Booking}
     */
    cancelBookingAsOperator: build.mutation(
      buildBookingMutation('cancellation'),
    ),

    /**
     * @param {{bookingId: string, receivedIdr: number, bankReference: string}} transfer
     * @returns {Booking}
     */
    recordLateTransfer: build.mutation(buildBookingMutation('transfers')),
  }),
});

export const {searchBookings, getAnyBooking} = operatorBookingsApi.endpoints;
export const {
  useCancelBookingAsOperatorMutation,
  useRecordLateTransferMutation,
} = operatorBookingsApi;

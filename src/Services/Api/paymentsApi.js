import {createBookingUpdater} from '../cachedBookings';
import {mergePayment} from '../paymentState';
import {baseApi} from './baseApi';
import {buildImageUpload} from './httpClient';

/** @typedef {import('./baseApi').Schemas['Payment']} Payment */

const storePayment = createBookingUpdater(mergePayment);

// Only the refreshed booking has the ticket of a paid attempt.
async function storeCardPayment(argument, lifecycle) {
  await storePayment(argument, lifecycle);
  if (lifecycle.getCacheEntry().data?.status === 'paid') {
    lifecycle.dispatch(baseApi.util.invalidateTags(['Bookings']));
  }
}

const buildPaymentRequest = (bookingId, method) => ({
  method: 'POST',
  url: '/payments',
  data: {bookingId, method},
});

const paymentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * A query, because a repeat returns the same pending attempt.
     * @returns {Payment} With its `bankAccount`.
     */
    startTransferPayment: build.query({
      query: bookingId => buildPaymentRequest(bookingId, 'transfer'),
      onQueryStarted: storePayment,
    }),

    /** @returns {Payment} With its `paymentUrl`. */
    startCardPayment: build.mutation({
      query: bookingId => buildPaymentRequest(bookingId, 'card'),
      onQueryStarted: storeCardPayment,
      invalidatesTags: (payment, error) =>
        error?.status === 409 ? ['Bookings'] : [],
    }),

    /** @returns {Payment} The server first refreshes an unpaid card attempt from the provider. */
    getPayment: build.query({
      query: paymentId => ({url: `/payments/${paymentId}`}),
      onQueryStarted: storeCardPayment,
    }),

    /**
     * @param {{paymentId: string, image: object, onProgress: (fraction: number) => void}} upload
     * @returns {Payment}
     */
    uploadReceipt: build.mutation({
      query: ({paymentId, image, onProgress}) =>
        buildImageUpload({
          url: `/payments/${paymentId}/receipt`,
          field: 'receipt',
          image,
          onProgress,
        }),
      onQueryStarted: storePayment,
      invalidatesTags: ['Bookings'],
    }),
  }),
});

export const {startTransferPayment} = paymentsApi.endpoints;
export const {
  useStartCardPaymentMutation,
  useGetPaymentQuery,
  useUploadReceiptMutation,
} = paymentsApi;

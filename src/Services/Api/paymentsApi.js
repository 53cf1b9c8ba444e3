import {
  buildCacheKey,
  cacheResponses,
  selectCacheEntry,
} from '../../Reducers/offlineCacheSlice';
import {mergePayment} from '../paymentState';
import {baseApi} from './baseApi';
import {buildImageUpload} from './httpClient';

/** @typedef {import('./baseApi').Schemas['Payment']} Payment */

// On a weak signal the booking refreshes late. Until it does, it must not ask for money again.
async function storePayment(argument, {dispatch, getState, queryFulfilled}) {
  // The caller's hook reports a failure.
  const {data: payment} = await queryFulfilled.catch(() => ({}));
  const cacheKey = buildCacheKey('getBooking', payment?.bookingId);
  const entry = selectCacheEntry(getState(), cacheKey);
  if (entry) {
    dispatch(
      cacheResponses({
        scope: entry.scope,
        savedAt: entry.savedAt,
        dataByKey: {[cacheKey]: mergePayment(entry.data, payment)},
      }),
    );
  }
  if (payment?.status === 'paid') {
    dispatch(baseApi.util.invalidateTags(['Bookings']));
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
      onQueryStarted: storePayment,
      invalidatesTags: (payment, error) =>
        error?.status === 409 ? ['Bookings'] : [],
    }),

    /** @returns {Payment} The server first refreshes an unpaid card attempt from the provider. */
    getPayment: build.query({
      query: paymentId => ({url: `/payments/${paymentId}`}),
      onQueryStarted: storePayment,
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

import {baseApi, CURSOR_PAGINATION} from './baseApi';

/** @typedef {import('./baseApi').Schemas} Schemas */

const reviewsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: Schemas['ReceiptReview'][], totalCount: number}} */
    listReceiptReviews: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({
        url: '/operator/receipts',
        params: {cursor},
      }),
      providesTags: ['Operator'],
      // The screen pins the first receipt that it gets, so it must not start from an old queue.
      keepUnusedDataFor: 0,
    }),

    /**
     * @param {{paymentId: string, decision: 'approve' | 'reject', reason?: string, receivedIdr?: number}} review
     * @returns {Schemas['Payment']}
     */
    reviewReceipt: build.mutation({
      query: ({paymentId, ...data}) => ({
        method: 'POST',
        url: `/payments/${paymentId}/review`,
        data,
      }),
      invalidatesTags: ['Operator', 'Bookings', 'Departures'],
    }),
  }),
});

export const {listReceiptReviews} = reviewsApi.endpoints;
export const {useReviewReceiptMutation} = reviewsApi;

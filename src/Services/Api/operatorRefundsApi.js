import {baseApi, CURSOR_PAGINATION} from './baseApi';

/** @typedef {import('./baseApi').Schemas} Schemas */

const operatorRefundsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * @param {'requested' | 'unclaimed'} status
     * @returns {{items: Schemas['RefundQueueItem'][]}}
     */
    listOpenRefunds: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: status, pageParam: cursor}) => ({
        url: '/operator/refunds',
        params: {status, cursor},
      }),
      providesTags: ['Operator'],
    }),

    /** @returns {{items: Schemas['Reversal'][]}} */
    listReversals: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({
        url: '/operator/reversals',
        params: {cursor},
      }),
      providesTags: ['Operator'],
    }),

    /**
     * @param {{refundId: string, bankReference: string}} transfer
     * @returns {Schemas['Refund']}
     */
    completeRefund: build.mutation({
      query: ({refundId, ...data}) => ({
        method: 'POST',
        url: `/refunds/${refundId}/completion`,
        data,
      }),
      invalidatesTags: ['Operator', 'Bookings'],
    }),
  }),
});

export const {listOpenRefunds, listReversals} = operatorRefundsApi.endpoints;
export const {useCompleteRefundMutation} = operatorRefundsApi;

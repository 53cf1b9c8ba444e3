import {createBookingUpdater} from '../cachedBookings';
import {mergeRefund} from '../refunds';
import {baseApi} from './baseApi';

/** @typedef {import('./baseApi').Schemas} Schemas */

const refundsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * Claims a refund, as its owner or as an operator.
     * @param {{refundId: string, bankAccount?: Schemas['BankAccount']}} request
     * @returns {Schemas['Refund']}
     */
    requestRefund: build.mutation({
      query: ({refundId, bankAccount}) => ({
        method: 'POST',
        url: `/refunds/${refundId}/request`,
        data: {bankAccount},
      }),
      onQueryStarted: createBookingUpdater(mergeRefund),
      invalidatesTags: ['Bookings', 'Operator'],
    }),
  }),
});

export const {useRequestRefundMutation} = refundsApi;

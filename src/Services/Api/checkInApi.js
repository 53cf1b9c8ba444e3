import {baseApi, CURSOR_PAGINATION} from './baseApi';

const checkInApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: import('./baseApi').Schemas['Booking'][], nextCursor: string | null}} */
    listPickups: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: date, pageParam: cursor}) => ({
        url: '/operator/pickups',
        params: {date, cursor},
      }),
      providesTags: ['Operator'],
    }),

    /**
     * @param {{code: string, scanId: string, voyageId?: string}} data
     * @returns {import('./baseApi').Schemas['Ticket']} A refusal is an error; see `parseCheckInReply`.
     */
    checkInTicket: build.mutation({
      query: data => ({method: 'POST', url: '/checkin', data}),
      invalidatesTags: ['Operator'],
    }),
  }),
});

export const {listPickups} = checkInApi.endpoints;

export const {useCheckInTicketMutation} = checkInApi;

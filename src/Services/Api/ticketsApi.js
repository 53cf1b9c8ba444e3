import {baseApi} from './baseApi';

const ticketsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./baseApi').Schemas['Ticket']} */
    getTicket: build.query({
      query: ticketId => ({url: `/tickets/${ticketId}`}),
      providesTags: ['Bookings'],
      extraOptions: {selectOwnBookings: ticket => [ticket.booking]},
    }),
  }),
});

export const {getTicket} = ticketsApi.endpoints;

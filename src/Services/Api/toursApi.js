import {baseApi} from './baseApi';

const toursApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: import('./baseApi').Schemas['Tour'][]}} */
    listTours: build.query({
      query: () => ({url: '/tours'}),
      providesTags: ['Listings'],
      extraOptions: {cacheScope: 'public'},
    }),
    /**
     * @param {{tourId: string, date: string}} request
     * @returns {{date: string, seatsLeft: number}}
     */
    getTourAvailability: build.query({
      query: ({tourId, date}) => ({
        url: `/tours/${tourId}/availability`,
        params: {date},
      }),
      providesTags: ['Listings'],
    }),
  }),
});

export const {listTours, getTourAvailability} = toursApi.endpoints;

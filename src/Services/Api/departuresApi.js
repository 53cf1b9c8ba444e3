import {baseApi} from './baseApi';

const departuresApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * @param {{mode: string, direction: string, date: string}} params
     * @returns {{items: import('./baseApi').Schemas['Departure'][], nextDate: string | null}}
     */
    searchDepartures: build.query({
      query: params => ({url: '/departures', params}),
      providesTags: ['Departures'],
      extraOptions: {cacheScope: 'public'},
    }),
  }),
});

export const {searchDepartures} = departuresApi.endpoints;

import {baseApi} from './baseApi';

const shuttlesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: import('./baseApi').Schemas['ShuttleFare'][]}} */
    listShuttleFares: build.query({
      query: () => ({url: '/shuttle-fares'}),
      providesTags: ['Listings'],
      extraOptions: {cacheScope: 'public'},
    }),
  }),
});

export const {listShuttleFares} = shuttlesApi.endpoints;

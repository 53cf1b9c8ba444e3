import {baseApi} from './baseApi';

const placesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * Lists every kind, so that one response stores the whole guide for offline use.
     * @returns {{items: import('./baseApi').Schemas['Place'][]}}
     */
    listPlaces: build.query({
      query: () => ({url: '/places'}),
      providesTags: ['Listings'],
      extraOptions: {cacheScope: 'public'},
    }),
  }),
});

export const {listPlaces} = placesApi.endpoints;

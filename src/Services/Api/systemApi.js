import {baseApi} from './baseApi';

export const systemApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./baseApi').Schemas['Config']} */
    getConfig: build.query({query: () => ({url: '/config'})}),

    getHealth: build.query({query: () => ({url: '/health'})}),
  }),
});

export const {useGetConfigQuery, useGetHealthQuery} = systemApi;

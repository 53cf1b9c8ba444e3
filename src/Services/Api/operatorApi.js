import {baseApi} from './baseApi';

const operatorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {import('./baseApi').Schemas['OperatorSummary']} */
    getOperatorSummary: build.query({
      query: () => ({url: '/operator/summary'}),
      providesTags: ['Operator'],
    }),
  }),
});

export const {getOperatorSummary} = operatorApi.endpoints;

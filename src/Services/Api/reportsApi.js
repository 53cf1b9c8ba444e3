import {baseApi} from './baseApi';

/** @typedef {import('./baseApi').Schemas} Schemas */

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {Schemas['SalesReport']} */
    getSalesReport: build.query({
      query: ({from, to}) => ({url: '/reports/sales', params: {from, to}}),
      providesTags: ['Operator'],
    }),

    /** @returns {Schemas['Download']} */
    createSalesExport: build.mutation({
      query: ({from, to}) => ({
        method: 'POST',
        url: '/reports/sales-export',
        data: {from, to},
      }),
    }),
  }),
});

export const {getSalesReport, createSalesExport} = reportsApi.endpoints;

import {baseApi} from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @param {{phone: string, language: string}} data */
    requestSignInCode: build.mutation({
      query: data => ({method: 'POST', url: '/auth/request-code', data}),
    }),

    /**
     * @param {{phone: string, code: string, language: string}} data
     * @returns {{token: string, profile: import('./baseApi').Schemas['Profile']}}
     */
    verifySignInCode: build.mutation({
      query: data => ({method: 'POST', url: '/auth/verify', data}),
    }),

    revokeSession: build.mutation({
      query: () => ({method: 'POST', url: '/auth/sign-out'}),
    }),
  }),
});

export const {useRequestSignInCodeMutation, useVerifySignInCodeMutation} =
  authApi;

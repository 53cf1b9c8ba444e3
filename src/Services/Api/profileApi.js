import {setProfile} from '../../Reducers/sessionSlice';
import {baseApi} from './baseApi';

/** @typedef {import('./baseApi').Schemas['Profile']} Profile */

function storeProfile(argument, {dispatch, queryFulfilled}) {
  // The caller's hook reports a failure.
  queryFulfilled.then(
    ({data}) => dispatch(setProfile(data)),
    () => {},
  );
}

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {Profile} */
    getProfile: build.query({
      query: () => ({url: '/me'}),
      onQueryStarted: storeProfile,
    }),

    /** @returns {Profile} */
    updateProfile: build.mutation({
      query: data => ({method: 'PATCH', url: '/me', data}),
      onQueryStarted: storeProfile,
    }),
  }),
});

export const {useGetProfileQuery, useUpdateProfileMutation} = profileApi;

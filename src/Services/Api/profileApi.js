import {setProfile} from '../../Reducers/sessionSlice';
import {baseApi} from './baseApi';
import {buildImageUpload} from './httpClient';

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

    /** @returns {Profile} */
    uploadProfilePhoto: build.mutation({
      query: upload =>
        buildImageUpload({url: '/me/photo', field: 'photo', ...upload}),
      onQueryStarted: storeProfile,
    }),

    /** @returns {Profile} */
    deleteProfilePhoto: build.mutation({
      query: () => ({method: 'DELETE', url: '/me/photo'}),
      onQueryStarted: storeProfile,
    }),

    registerPushToken: build.mutation({
      query: pushToken => ({method: 'PATCH', url: '/me', data: {pushToken}}),
    }),

    requestDeletion: build.mutation({
      query: () => ({method: 'POST', url: '/me/deletion'}),
    }),
  }),
});

export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useUploadProfilePhotoMutation,
  useDeleteProfilePhotoMutation,
  useRequestDeletionMutation,
} = profileApi;

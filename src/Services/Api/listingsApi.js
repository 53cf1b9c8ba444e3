import {baseApi} from './baseApi';
import {buildImageUpload} from './httpClient';

/**
 * @typedef {import('./baseApi').Schemas} Schemas
 * @typedef {'tours' | 'places' | 'shuttleFares'} ListingCollection
 */

const COLLECTION_URLS = {
  tours: '/tours',
  places: '/places',
  shuttleFares: '/shuttle-fares',
};

// A form that is reopened before the list has been refetched must not start from the old values.
function storeSavedListing({collection}, {dispatch, queryFulfilled}) {
  function updateList({data: listing}) {
    dispatch(
      baseApi.util.updateQueryData('listAllListings', undefined, listings => {
        const items = listings[collection];
        const index = items.findIndex(({id}) => id === listing.id);
        items[index === -1 ? items.length : index] = listing;
      }),
    );
  }
  // The caller's hook reports a failure.
  queryFulfilled.then(updateList, () => {});
}

const listingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * Lists hidden listings too.
     * @returns {{tours: Schemas['Tour'][], places: Schemas['Place'][], shuttleFares: Schemas['ShuttleFare'][]}}
     */
    listAllListings: build.query({
      query: () => ({url: '/operator/listings'}),
      providesTags: ['Operator'],
    }),
    /**
     * Replaces the listing with `id`, or creates one without it.
     * @param {object} request
     * @param {ListingCollection} request.collection
     * @param {string} [request.id]
     * @param {Schemas['TourInput'] | Schemas['PlaceInput'] | Schemas['ShuttleFareInput']} request.input
     */
    saveListing: build.mutation({
      query({collection, id, input}) {
        const url = COLLECTION_URLS[collection];
        return id
          ? {method: 'PUT', url: `${url}/${id}`, data: input}
          : {method: 'POST', url, data: input};
      },
      onQueryStarted: storeSavedListing,
      invalidatesTags: ['Operator', 'Listings'],
    }),
    /**
     * @param {{image: object, onProgress: (fraction: number) => void}} upload
     * @returns {Schemas['Photo']}
     */
    uploadListingPhoto: build.mutation({
      query: upload =>
        buildImageUpload({url: '/photos', field: 'photo', ...upload}),
    }),
  }),
});

export const {listAllListings} = listingsApi.endpoints;
export const {useSaveListingMutation, useUploadListingPhotoMutation} =
  listingsApi;

import {baseApi} from './baseApi';

/** @typedef {import('./baseApi').Schemas['PassengerInput']} PassengerInput */

const savedPassengersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /**
     * The ID numbers are unmasked, so the response has no `cacheScope`.
     * @returns {{items: import('./baseApi').Schemas['SavedPassenger'][]}}
     */
    listSavedPassengers: build.query({
      query: () => ({url: '/me/passengers'}),
      providesTags: ['SavedPassengers'],
    }),

    /**
     * Reports the first failure. A repeat is safe: the server replaces by ID number.
     * @param {PassengerInput[]} passengers
     */
    savePassengers: build.mutation({
      async queryFn(passengers, queryApi, extraOptions, runBaseQuery) {
        const results = await Promise.all(
          passengers.map(data =>
            runBaseQuery({method: 'POST', url: '/me/passengers', data}),
          ),
        );
        return results.find(({error}) => error) ?? {data: null};
      },
      invalidatesTags: ['SavedPassengers'],
    }),

    /** @param {{passengerId: string, passenger: PassengerInput}} update */
    updateSavedPassenger: build.mutation({
      query: ({passengerId, passenger}) => ({
        method: 'PUT',
        url: `/me/passengers/${passengerId}`,
        data: passenger,
      }),
      invalidatesTags: ['SavedPassengers'],
    }),

    deleteSavedPassenger: build.mutation({
      query: passengerId => ({
        method: 'DELETE',
        url: `/me/passengers/${passengerId}`,
      }),
      invalidatesTags: ['SavedPassengers'],
    }),
  }),
});

export const {listSavedPassengers} = savedPassengersApi.endpoints;
export const {
  useSavePassengersMutation,
  useUpdateSavedPassengerMutation,
  useDeleteSavedPassengerMutation,
} = savedPassengersApi;

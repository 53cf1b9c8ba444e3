import {baseApi} from './baseApi';

/** @typedef {import('./baseApi').Schemas} Schemas */

const buildVoyageRequest = voyageId => ({url: `/voyages/${voyageId}`});

const buildVoyageMutation = query => ({
  query,
  invalidatesTags: ['Operator', 'Departures', 'Bookings'],
});

const voyagesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: Schemas['Voyage'][]}} */
    listVoyages: build.query({
      query: date => ({url: '/voyages', params: {date}}),
      providesTags: ['Operator'],
    }),

    /** @returns {Schemas['Voyage']} */
    getVoyage: build.query({
      query: buildVoyageRequest,
      providesTags: ['Operator'],
    }),

    /**
     * The figures for a confirmation dialog. As a mutation it never yields a cached response.
     * @returns {Schemas['Voyage']}
     */
    fetchLatestVoyage: build.mutation({query: buildVoyageRequest}),

    /** @returns {{items: Schemas['ManifestEntry'][]}} */
    getManifest: build.query({
      query: voyageId => ({url: `/voyages/${voyageId}/manifest`}),
      providesTags: ['Operator'],
    }),

    /** @returns {Schemas['Download']} */
    createManifestExport: build.mutation({
      query: voyageId => ({
        method: 'POST',
        url: `/voyages/${voyageId}/manifest-export`,
      }),
    }),

    /**
     * @param {Schemas['ScheduleInput']} data
     * @returns {{items: {departAt: string, arriveAt: string, isDuplicate: boolean}[]}}
     */
    previewSchedule: build.mutation({
      query: data => ({method: 'POST', url: '/departures/preview', data}),
    }),

    /**
     * @param {Schemas['ScheduleInput']} data
     * @returns {{items: Schemas['Departure'][]}}
     */
    createSchedule: build.mutation(
      buildVoyageMutation(data => ({method: 'POST', url: '/departures', data})),
    ),

    /** @param {{voyageId: string} & Schemas['VoyageInput']} changes */
    updateVoyage: build.mutation(
      buildVoyageMutation(({voyageId, ...data}) => ({
        method: 'PUT',
        url: `/voyages/${voyageId}`,
        data,
      })),
    ),

    /** @param {{voyageId: string, statusReason: string, statusNote: string, departAt?: string}} delay */
    delayVoyage: build.mutation(
      buildVoyageMutation(({voyageId, ...data}) => ({
        method: 'POST',
        url: `/voyages/${voyageId}/delay`,
        data,
      })),
    ),

    /** @param {{voyageId: string, departAt: string}} resumption */
    resumeVoyage: build.mutation(
      buildVoyageMutation(({voyageId, ...data}) => ({
        method: 'POST',
        url: `/voyages/${voyageId}/resumption`,
        data,
      })),
    ),

    /**
     * @param {{departureId: string, statusReason: string, statusNote: string}} cancellation
     *   `departureId` is that of any class of the voyage.
     */
    cancelVoyage: build.mutation(
      buildVoyageMutation(({departureId, ...data}) => ({
        method: 'POST',
        url: `/departures/${departureId}/cancellation`,
        data,
      })),
    ),

    deleteVoyage: build.mutation(
      buildVoyageMutation(voyageId => ({
        method: 'DELETE',
        url: `/voyages/${voyageId}`,
      })),
    ),
  }),
});

export const {listVoyages, getVoyage, getManifest, createManifestExport} =
  voyagesApi.endpoints;

export const {
  useFetchLatestVoyageMutation,
  usePreviewScheduleMutation,
  useCreateScheduleMutation,
  useUpdateVoyageMutation,
  useDelayVoyageMutation,
  useResumeVoyageMutation,
  useCancelVoyageMutation,
  useDeleteVoyageMutation,
} = voyagesApi;

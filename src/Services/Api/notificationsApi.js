import {baseApi, CURSOR_PAGINATION} from './baseApi';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {{items: import('./baseApi').Schemas['Notification'][], unreadCount: number}} */
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({
        url: '/notifications',
        params: {cursor},
      }),
      providesTags: ['Notifications'],
      extraOptions: {cacheScope: 'personal'},
    }),

    /** @param {string} until The `createdAt` of the newest notification that was shown. */
    markNotificationsRead: build.mutation({
      query: until => ({
        method: 'POST',
        url: '/notifications/read',
        data: {until},
      }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const {listNotifications} = notificationsApi.endpoints;
export const {useMarkNotificationsReadMutation} = notificationsApi;

import { api } from './api';
import { waitForResponseData } from './waitForResponseData';
import type {
  NotificationPage,
  NotificationPreferences,
  PriceAlert,
  PriceAlertInput,
  PriceAlertList,
  PriceAlertUpdate,
} from '../../api/generated';
import {
  zNotificationPage,
  zNotificationPreferences,
  zPriceAlert,
  zPriceAlertList,
} from '../../api/generated/zod.gen';

/** The list is ordered newest first. */
function upsertAlert({ items }: PriceAlertList, alert: PriceAlert): void {
  const index = items.findIndex(({ id }) => id === alert.id);
  if (index === -1) items.unshift(alert);
  else items[index] = alert;
}

export const alertsApi = api.enhanceEndpoints({ addTagTypes: ['Alerts', 'Notifications'] }).injectEndpoints({
  endpoints: (build) => ({
    listAlerts: build.query<PriceAlertList, void>({
      query: () => ({ url: '/v1/alerts' }),
      responseSchema: zPriceAlertList,
      providesTags: ['Alerts'],
    }),
    saveAlert: build.mutation<PriceAlert, PriceAlertInput & { id: string }>({
      query: ({ id, coinId, direction, target, currency, active }) => ({
        url: `/v1/alerts/${id}`,
        method: 'PUT',
        data: { coinId, direction, target, currency, active },
      }),
      responseSchema: zPriceAlert,
      invalidatesTags: ['Alerts', 'Progress'],
      async onQueryStarted(_input, { dispatch, queryFulfilled }) {
        const alert = await waitForResponseData(queryFulfilled);
        if (alert)
          dispatch(
            alertsApi.util.updateQueryData('listAlerts', undefined, (list) => upsertAlert(list, alert)),
          );
      },
    }),
    updateAlert: build.mutation<PriceAlert, PriceAlertUpdate & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/v1/alerts/${id}`, method: 'PATCH', data }),
      responseSchema: zPriceAlert,
      invalidatesTags: ['Alerts'],
      async onQueryStarted(input, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          alertsApi.util.updateQueryData('listAlerts', undefined, ({ items }) => {
            const alert = items.find(({ id }) => id === input.id);
            if (alert) alert.active = input.active ?? alert.active;
          }),
        );
        const alert = (await queryFulfilled.catch(patch.undo))?.data;
        // The response to a change of `active` alone could undo a later one.
        if (alert && input.condition)
          dispatch(
            alertsApi.util.updateQueryData('listAlerts', undefined, (list) => upsertAlert(list, alert)),
          );
      },
    }),
    deleteAlert: build.mutation<void, string>({
      query: (id) => ({ url: `/v1/alerts/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Alerts'],
      async onQueryStarted(alertId, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => undefined))) return;
        dispatch(
          alertsApi.util.updateQueryData('listAlerts', undefined, (list) => {
            list.items = list.items.filter(({ id }) => id !== alertId);
          }),
        );
      },
    }),
    listNotifications: build.infiniteQuery<NotificationPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ pageParam }) => ({ url: '/v1/notifications', params: { cursor: pageParam } }),
      responseSchema: zNotificationPage,
      providesTags: ['Notifications'],
    }),
    getNotificationPreferences: build.query<NotificationPreferences, void>({
      query: () => ({ url: '/v1/notifications/preferences' }),
      responseSchema: zNotificationPreferences,
    }),
    updateNotificationPreferences: build.mutation<NotificationPreferences, Partial<NotificationPreferences>>({
      query: (data) => ({ url: '/v1/notifications/preferences', method: 'PATCH', data }),
      responseSchema: zNotificationPreferences,
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          alertsApi.util.updateQueryData('getNotificationPreferences', undefined, (stored) => ({
            ...stored,
            ...changes,
          })),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    markNotificationsRead: build.mutation<void, number>({
      query: (throughId) => ({ url: '/v1/notifications/reads', method: 'POST', data: { throughId } }),
      // Only the count changes, so that the rows stay marked as new while the user is looking at them.
      async onQueryStarted(_throughId, { dispatch, queryFulfilled }) {
        if (!(await queryFulfilled.catch(() => undefined))) return;
        dispatch(
          alertsApi.util.updateQueryData('listNotifications', undefined, ({ pages }) => {
            for (const page of pages) page.unreadCount = 0;
          }),
        );
      },
    }),
  }),
});

export const {
  useListAlertsQuery,
  useSaveAlertMutation,
  useUpdateAlertMutation,
  useDeleteAlertMutation,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} = alertsApi;

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as notificationsApi from '../api/notifications';
import { createPagedOptions, useInvalidatingMutation, usePagedQuery } from './queryHelpers';

const NO_UNREAD = { threadCount: 0, notificationCount: 0 };
const SETTINGS_KEY = ['notificationSettings'];

export const notificationKeys = {
  all: ['notifications'],
  feed: ['notifications', 'feed'],
  unreadCounts: ['notifications', 'unreadCounts'],
};

export const useUnreadCounts = () =>
  useQuery({
    queryKey: notificationKeys.unreadCounts,
    queryFn: notificationsApi.getUnreadCounts,
  }).data ?? NO_UNREAD;

const FEED_OPTIONS = {
  queryKey: notificationKeys.feed,
  fetchPage: notificationsApi.listNotifications,
};

export const useNotifications = () => usePagedQuery(FEED_OPTIONS);

export const prefetchNotificationData = (queryClient) =>
  queryClient.infiniteQuery(createPagedOptions(FEED_OPTIONS));

export const useMarkNotificationRead = () =>
  useInvalidatingMutation(notificationsApi.markNotificationRead, [notificationKeys.all]);

export const useMarkAllNotificationsRead = () =>
  useInvalidatingMutation(notificationsApi.markAllNotificationsRead, [notificationKeys.all]);

export const useNotificationSettings = () =>
  useQuery({ queryKey: SETTINGS_KEY, queryFn: notificationsApi.getNotificationSettings });

/** Shows `changes` at once, sends them in order, and restores the earlier values on failure. */
export const useUpdateNotificationSettings = () => {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'notificationSettings' },
    mutationFn: (changes) => notificationsApi.updateNotificationSettings(changes),
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      const earlierSettings = queryClient.getQueryData(SETTINGS_KEY);
      queryClient.setQueryData(SETTINGS_KEY, { ...earlierSettings, ...changes });
      return earlierSettings;
    },
    onError: (_error, _changes, earlierSettings) => {
      queryClient.setQueryData(SETTINGS_KEY, earlierSettings);
      queryClient.invalidateQueries({ queryKey: SETTINGS_KEY });
    },
  });
};

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {getLanguage} from '../i18n/i18n';
import {
  countUnreadNotifications,
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  setNotificationSetting,
} from '../services/api/generated/sdk.gen';
import type {
  NotificationCategory,
  NotificationSetting,
} from '../services/api/generated/types.gen';
import {notificationKeys} from '../services/queryKeys/notifications';
import {userKeys} from '../services/queryKeys/users';
import {useCurrentUser} from './useCurrentUser';
import {useOptimisticToggle} from './useOptimisticToggle';
import {usePaginatedQuery} from './usePaginatedQuery';
import {useIsSocketConnected, useSocketEvent} from './useSocketEvents';

export type NotificationToggle = 'isEnabled' | 'isMailEnabled';

export const useNotifications = () => {
  const locale = getLanguage();

  return usePaginatedQuery({
    queryKey: notificationKeys.list(locale),
    fetchPage: (cursor, signal) =>
      listNotifications({query: {locale, cursor}, signal}),
  });
};

export const useUnreadNotificationCount = (): number =>
  useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: async ({signal}) =>
      (await countUnreadNotifications({signal})).data.count,
  }).data ?? 0;

/** A failure shows no toast: the badge stays, and the next visit tries again. */
export const useMarkNotificationsRead = () => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (until: string) => markNotificationsRead({body: {until}}),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: notificationKeys.inbox}),
    meta: {handledErrorCodes: 'all'},
  });
};

/** Keeps the inbox, its badge and the user's own follower count current. */
export const useNotificationUpdates = (): void => {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const isConnected = useIsSocketConnected();

  useSocketEvent('notifications:changed', () => {
    queryClient.invalidateQueries({queryKey: notificationKeys.inbox});
    queryClient.invalidateQueries({queryKey: userKeys.profile(userId)});
  });

  useEffect(() => {
    if (isConnected) {
      queryClient.invalidateQueries({queryKey: notificationKeys.inbox});
    }
  }, [isConnected, queryClient]);
};

export const useNotificationSettings = () =>
  useQuery({
    queryKey: notificationKeys.settings,
    queryFn: async ({signal}) =>
      (await getNotificationSettings({signal})).data.categories,
  });

export const useSetNotificationToggle = (
  category: NotificationCategory,
  toggle: NotificationToggle,
) => {
  const queryClient = useQueryClient();

  return useOptimisticToggle({
    id: `notifications:${category}:${toggle}`,
    sendValue: value =>
      setNotificationSetting({body: {category, [toggle]: value}}),
    cacheValue: value =>
      queryClient.setQueryData<NotificationSetting[]>(
        notificationKeys.settings,
        settings =>
          settings?.map(setting =>
            setting.category === category
              ? {...setting, [toggle]: value}
              : setting,
          ),
      ),
  });
};

import {useQuery} from '@tanstack/react-query';

import {countUnreadNotifications} from '../services/api/generated/sdk.gen';
import {notificationKeys} from '../services/queryKeys/notifications';

export const useUnreadNotificationCount = (): number =>
  useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: async ({signal}) =>
      (await countUnreadNotifications({signal})).data.count,
  }).data ?? 0;

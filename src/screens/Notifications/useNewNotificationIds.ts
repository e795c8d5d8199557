import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useMarkNotificationsRead} from '../../hooks/useNotifications';
import type {Notification} from '../../services/api/generated/types.gen';

/** Marks the shown notifications read, and returns those that were unread during this visit. */
export const useNewNotificationIds = (
  notifications: Notification[],
): ReadonlySet<string> => {
  const isFocused = useIsFocused();
  const {mutate: markReadUntil} = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const unread = notifications.filter(({isRead}) => !isRead);
  const newestUnreadTime = unread[0]?.createdAt;

  if (unread.some(({id}) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unread.map(({id}) => id)]));
  }

  useEffect(() => {
    if (isFocused && newestUnreadTime) {
      markReadUntil(newestUnreadTime);
    }
  }, [isFocused, newestUnreadTime, markReadUntil]);

  return newIds;
};

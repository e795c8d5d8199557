import {toPage} from '../responses';
import type {Routes} from '../types';

export const notificationsRoutes: Routes = {
  listNotifications: ({records}) => toPage(records.notifications),
  countUnreadNotifications: ({records}) => ({
    count: records.notifications.filter(({isRead}) => !isRead).length,
  }),
  markNotificationsRead: ({records}) => {
    for (const notification of records.notifications) {
      notification.isRead = true;
    }
  },
  getNotificationSettings: ({records}) => ({
    categories: records.notificationSettings,
  }),
  setNotificationSetting: ({records}) => ({
    categories: records.notificationSettings,
  }),
  registerDevice: () => undefined,
};

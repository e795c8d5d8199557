const inbox = ['notifications', 'inbox'] as const;

export const notificationKeys = {
  inbox,
  list: (language: string) => [...inbox, 'list', language] as const,
  unreadCount: [...inbox, 'unreadCount'] as const,
  settings: ['notifications', 'settings'] as const,
};

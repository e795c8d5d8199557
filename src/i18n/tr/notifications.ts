const notifications = {
  title: 'Bildirimler',
  errors: {},
} as const;

export default notifications;

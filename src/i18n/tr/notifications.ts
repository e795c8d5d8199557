const notifications = {
  errors: {},
} as const;

export default notifications;

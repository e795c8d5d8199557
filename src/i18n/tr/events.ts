const events = {
  errors: {},
} as const;

export default events;

const moderation = {
  errors: {},
} as const;

export default moderation;

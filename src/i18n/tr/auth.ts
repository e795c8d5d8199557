const auth = {
  errors: {},
} as const;

export default auth;

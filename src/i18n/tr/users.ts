const users = {
  errors: {},
} as const;

export default users;

const account = {
  errors: {},
} as const;

export default account;

const catalog = {
  errors: {},
} as const;

export default catalog;

const settings = {
  errors: {},
} as const;

export default settings;

const readings = {
  errors: {},
} as const;

export default readings;

const safety = {
  errors: {},
} as const;

export default safety;

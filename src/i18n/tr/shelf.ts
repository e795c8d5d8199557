const shelf = {
  errors: {},
} as const;

export default shelf;

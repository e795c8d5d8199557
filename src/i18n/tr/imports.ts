const imports = {
  errors: {},
} as const;

export default imports;

const offline = {
  errors: {},
} as const;

export default offline;

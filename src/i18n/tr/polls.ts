const polls = {
  errors: {},
} as const;

export default polls;

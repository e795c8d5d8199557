const clubs = {
  errors: {},
} as const;

export default clubs;

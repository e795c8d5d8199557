const posts = {
  errors: {},
} as const;

export default posts;

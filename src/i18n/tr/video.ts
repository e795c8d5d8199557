const video = {
  errors: {},
} as const;

export default video;

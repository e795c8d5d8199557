const photos = {
  errors: {},
} as const;

export default photos;

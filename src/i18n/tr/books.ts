const books = {
  errors: {},
} as const;

export default books;

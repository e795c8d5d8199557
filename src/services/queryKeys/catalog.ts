export const catalogKeys = {
  all: ['catalog'] as const,
  counts: ['catalog', 'counts'] as const,
  suggestions: ['catalog', 'suggestions'] as const,
  corrections: ['catalog', 'corrections'] as const,
  book: (bookId: string) => ['catalog', 'book', bookId] as const,
  search: (text: string) => ['catalog', 'search', text] as const,
};

import type {BookCollection, ContributorRole} from '../api/generated/types.gen';

export const bookKeys = {
  all: ['books'] as const,
  detail: (bookId: string) => ['books', 'detail', bookId] as const,
  editions: (bookId: string) => ['books', 'editions', bookId] as const,
  readers: (bookId: string) => ['books', 'readers', bookId] as const,
  search: (text: string) => ['books', 'search', text] as const,
  collections: ['books', 'collections'] as const,
  collection: (collection: BookCollection) =>
    ['books', 'collections', collection] as const,
  contributor: (name: string, role: ContributorRole) =>
    ['books', 'contributor', role, name] as const,
};

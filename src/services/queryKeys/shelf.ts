import type {Shelf, ShelfSort} from '../api/generated/types.gen';

export type ShelfFilter = {shelf?: Shelf; sort?: ShelfSort; q?: string};

export const shelfKeys = {
  all: ['shelf'] as const,
  entryLists: (userId: string) => ['shelf', userId, 'entries'] as const,
  entries: (userId: string, {shelf, sort = 'recent', q = ''}: ShelfFilter) =>
    ['shelf', userId, 'entries', {shelf, sort, q}] as const,
  counts: (userId: string, searchText = '') =>
    ['shelf', userId, 'counts', searchText] as const,
};

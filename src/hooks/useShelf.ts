import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';

import {
  countShelfEntries,
  listShelfEntries,
  switchShelfEdition,
} from '../services/api/generated/sdk.gen';
import type {ShelfOutboxItem} from '../services/outbox/outboxItem';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {
  applyItemToCounts,
  applyItemToPages,
  type ShelfPages,
} from '../services/query/shelfLists';
import {shelfKeys, type ShelfFilter} from '../services/queryKeys/shelf';
import {useCurrentUser} from './useCurrentUser';
import {usePendingShelfItems} from './useOutbox';
import {usePaginatedQuery} from './usePaginatedQuery';

const PAGE_SIZE = 30;
const NO_ITEMS: ShelfOutboxItem[] = [];

const usePendingItemsOf = (userId: string): ShelfOutboxItem[] => {
  const pendingItems = usePendingShelfItems();
  return useCurrentUser().id === userId ? pendingItems : NO_ITEMS;
};

/** The user's own shelf includes the changes that are still queued. */
export const useShelfEntries = (userId: string, filter: ShelfFilter) => {
  const {shelf, sort, q} = filter;
  const pendingItems = usePendingItemsOf(userId);
  const select = useCallback(
    (data: ShelfPages) =>
      pendingItems.reduce(
        (pages, item) =>
          applyItemToPages(pages, item, {userId, filter: {shelf, q}}),
        data,
      ),
    [pendingItems, userId, shelf, q],
  );

  return usePaginatedQuery({
    queryKey: shelfKeys.entries(userId, filter),
    fetchPage: (cursor, signal) =>
      listShelfEntries({
        path: {userId},
        query: {shelf, sort, q, cursor, limit: PAGE_SIZE},
        signal,
      }),
    select,
    ...(q ? {} : PERSISTED_QUERY),
  });
};

export const useShelfCounts = (userId: string, searchText = '') => {
  const pendingItems = usePendingItemsOf(userId);

  return useQuery({
    queryKey: shelfKeys.counts(userId, searchText),
    queryFn: async ({signal}) =>
      (
        await countShelfEntries({
          path: {userId},
          query: {q: searchText},
          signal,
        })
      ).data,
    select: counts =>
      searchText ? counts : pendingItems.reduce(applyItemToCounts, counts),
    placeholderData: keepPreviousData,
    ...(searchText ? {} : PERSISTED_QUERY),
  });
};

export const useSwitchEdition = (bookId: string) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (editionId: string) =>
      switchShelfEdition({path: {bookId}, body: {bookId: editionId}}),
    // Posts, club readings and page numbers all depend on the shelved edition.
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
};

import type {QueryClient} from '@tanstack/react-query';

import {applyShelfChanges, type PartialBook} from '../../utils/shelfChanges';
import type {PrivateShelfEntry, ShelfCounts} from '../api/generated/types.gen';
import type {ShelfOutboxItem} from '../outbox/outboxItem';
import {bookKeys} from '../queryKeys/books';
import {shelfKeys} from '../queryKeys/shelf';
import {updateCachedEntity} from './entityCache';
import {
  applyItemToCounts,
  applyItemToPages,
  type ShelfPages,
} from './shelfLists';

type AppliedChange = {
  userId: string;
  item: ShelfOutboxItem;
  storedEntry: PrivateShelfEntry | null;
};

/**
 * Writes a change that the server has applied to every cached copy. Until then
 * hooks overlay it on the cache, so a refused change needs no rollback.
 */
export const cacheShelfChange = (
  queryClient: QueryClient,
  {userId, item, storedEntry}: AppliedChange,
): void => {
  const lists = queryClient.getQueriesData<ShelfPages>({
    queryKey: shelfKeys.entryLists(userId),
  });
  for (const [queryKey, pages] of lists) {
    const [, , , filter] = queryKey as ReturnType<typeof shelfKeys.entries>;
    queryClient.setQueryData(
      queryKey,
      pages && applyItemToPages(pages, item, {userId, filter}),
    );
  }
  queryClient.setQueryData<ShelfCounts>(
    shelfKeys.counts(userId),
    counts => counts && applyItemToCounts(counts, item),
  );
  updateCachedEntity<PartialBook>(queryClient, item.book.id, book => ({
    ...applyShelfChanges(book, item.changes),
    ...storedEntry?.book,
  }));
};

/** Refetches what a change of the book's shelf entry affects. */
export const refreshShelfQueries = (
  queryClient: QueryClient,
  bookId: string,
): void => {
  for (const queryKey of [shelfKeys.all, bookKeys.detail(bookId)]) {
    // A first load that started before the write would otherwise finish without it.
    queryClient
      .cancelQueries({queryKey})
      .then(() => queryClient.invalidateQueries({queryKey}));
  }
  // Refetching at once would reorder the rows under the user's finger.
  queryClient.invalidateQueries({
    queryKey: bookKeys.collections,
    refetchType: 'none',
  });
};

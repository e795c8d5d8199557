import {useMemo} from 'react';

import {getErrorMessage} from '../services/api/getErrorMessage';
import type {BookSummary, Shelf} from '../services/api/generated/types.gen';
import {showErrorToast} from '../services/toast';
import {enqueueShelfChange} from '../stores/outboxStore';
import {toCalendarDate} from '../utils/dates';
import {applyShelfChanges, type ShelfChanges} from '../utils/shelfChanges';
import {usePendingShelfItems} from './useOutbox';

/** Returns `book` with the user's queued shelf changes applied. */
export const useOptimisticBook = <T extends BookSummary>(book: T): T => {
  const pendingItems = usePendingShelfItems(book.id);

  return useMemo(
    () =>
      pendingItems.reduce(
        (changedBook, item) => applyShelfChanges(changedBook, item.changes),
        book,
      ),
    [book, pendingItems],
  );
};

/** Shelf changes go through the outbox, so they show at once and work offline. */
export const useShelfActions = (cachedBook: BookSummary) => {
  const book = useOptimisticBook(cachedBook);

  const enqueueChange = (changes: ShelfChanges | null): Promise<void> =>
    enqueueShelfChange(book, changes).catch(error =>
      showErrorToast(getErrorMessage(error)),
    );

  const moveToShelf = (shelf: Shelf) => {
    // A book that goes straight to "read" may have been finished years ago.
    const isFinishedToday =
      book.shelfEntry?.shelf === 'reading' && shelf === 'read';
    return enqueueChange(
      isFinishedToday
        ? {shelf, finishedAt: toCalendarDate(new Date())}
        : {shelf},
    );
  };

  return {
    moveToShelf,
    changeEntry: (changes: ShelfChanges) => enqueueChange(changes),
    removeEntry: () => enqueueChange(null),
  };
};

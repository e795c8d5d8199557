import type {InfiniteData} from '@tanstack/react-query';

import {applyShelfChanges} from '../../utils/shelfChanges';
import {matchesQuery} from '../../utils/text';
import type {
  BookSummary,
  ShelfCounts,
  ShelfEntry,
  ShelfEntryPage,
} from '../api/generated/types.gen';
import type {ShelfOutboxItem} from '../outbox/outboxItem';
import type {ShelfFilter} from '../queryKeys/shelf';

export type ShelfPages = InfiniteData<ShelfEntryPage>;

type ShelfList = {userId: string; filter: ShelfFilter};

/** Returns the book's row in `list`, or no row when the filter excludes it. */
const buildEntries = (
  book: BookSummary,
  updatedAt: string,
  {userId, filter}: ShelfList,
): ShelfEntry[] => {
  if (!book.shelfEntry) {
    return [];
  }
  const {shelf, rating, finishedAt} = book.shelfEntry;
  const searchText = [book.title, ...book.authors, ...book.translators].join(
    ' ',
  );
  const isListed =
    shelf === (filter.shelf ?? shelf) &&
    matchesQuery(searchText, filter.q ?? '');
  const ids = {id: `pending-${book.id}`, bookId: book.id, userId};
  return isListed ? [{...ids, shelf, rating, finishedAt, updatedAt, book}] : [];
};

/** Updates, removes or prepends the row of the book that `item` changes. */
export const applyItemToPages = (
  data: ShelfPages,
  item: ShelfOutboxItem,
  list: ShelfList,
): ShelfPages => {
  const listedEntry = data.pages
    .flatMap(page => page.items)
    .find(entry => entry.bookId === item.book.id);
  const book = applyShelfChanges(listedEntry?.book ?? item.book, item.changes);
  const entries = buildEntries(book, item.createdAt, list);

  const pages = data.pages.map((page, index) => ({
    ...page,
    items:
      !listedEntry && index === 0
        ? [...entries, ...page.items]
        : page.items.flatMap(entry =>
            entry === listedEntry ? entries : entry,
          ),
  }));
  return {...data, pages};
};

export const applyItemToCounts = (
  counts: ShelfCounts,
  {book, changes}: ShelfOutboxItem,
): ShelfCounts => {
  const oldShelf = book.shelfEntry?.shelf;
  const newShelf = applyShelfChanges(book, changes).shelfEntry?.shelf;
  const updatedCounts = {...counts};
  if (oldShelf) {
    updatedCounts[oldShelf] = Math.max(updatedCounts[oldShelf] - 1, 0);
  }
  if (newShelf) {
    updatedCounts[newShelf] += 1;
  }
  return updatedCounts;
};

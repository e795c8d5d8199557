import type {
  Book,
  PrivateShelfEntry,
  Shelf,
} from '../../../src/services/api/generated/types.gen';
import {applyShelfChanges} from '../../../src/utils/shelfChanges';
import {matchesQuery} from '../../../src/utils/text';
import {buildShelfEntry} from '../fixtures/shelf';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

const toEntry = (book: Book, userId: string): PrivateShelfEntry => ({
  ...buildShelfEntry({...book.shelfEntry}),
  id: `entry-${book.id}`,
  userId,
  bookId: book.id,
  book,
  note: book.shelfNote,
  updatedAt: new Date().toISOString(),
});

const filterShelvedBooks = (
  books: Book[],
  shelf?: Shelf | null,
  text = '',
): Book[] =>
  books.filter(
    ({shelfEntry, title}) =>
      shelfEntry &&
      (!shelf || shelfEntry.shelf === shelf) &&
      matchesQuery(title, text),
  );

export const shelfRoutes: Routes = {
  listShelfEntries: ({path, query, records}) =>
    toPage(
      filterShelvedBooks(records.books, query?.shelf, query?.q).map(book =>
        toEntry(book, path.userId),
      ),
    ),
  countShelfEntries: ({query, records}) => ({
    read: filterShelvedBooks(records.books, 'read', query?.q).length,
    reading: filterShelvedBooks(records.books, 'reading', query?.q).length,
    want: filterShelvedBooks(records.books, 'want', query?.q).length,
  }),
  setShelfEntry: ({path, body, records}) => {
    const book = findRecord(records.books, path.bookId);
    Object.assign(book, applyShelfChanges(book, body));
    return toEntry(book, records.currentUser.id);
  },
  removeShelfEntry: ({path, records}) => {
    const book = findRecord(records.books, path.bookId);
    Object.assign(book, applyShelfChanges(book, null));
  },
  switchShelfEdition: ({path, body, records}) => {
    const source = findRecord(records.books, path.bookId);
    const target = findRecord(records.books, body.bookId);
    target.shelfEntry = source.shelfEntry;
    source.shelfEntry = null;
    return toEntry(target, records.currentUser.id);
  },
};

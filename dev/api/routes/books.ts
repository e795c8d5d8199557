import {matchesQuery} from '../../../src/utils/text';
import {buildBook} from '../fixtures/books';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

export const booksRoutes: Routes = {
  searchBooks: ({query, records}) =>
    toPage(
      records.books.filter(book =>
        matchesQuery(
          [book.title, ...book.authors, book.isbn13].join(' '),
          query?.q ?? '',
        ),
      ),
    ),
  getBook: ({path, records}) => findRecord(records.books, path.bookId),
  suggestBook: ({body, records}) => {
    const book = buildBook({...body, status: 'pending'});
    records.books.push(book);
    return book;
  },
  listOtherEditions: ({path, records}) => {
    const {id, workId} = findRecord(records.books, path.bookId);
    return toPage(
      records.books.filter(book => book.workId === workId && book.id !== id),
    );
  },
  listFollowedReaders: ({records}) => toPage(records.bookReaders),
  listCollectionBooks: ({query, records}) =>
    toPage(query.collection === 'new' ? records.books : []),
  listContributorWorks: ({query, records}) =>
    toPage(
      records.books.filter(book =>
        [...book.authors, ...book.translators].includes(query.name),
      ),
    ),
  joinWorks: () => undefined,
  splitEdition: () => undefined,
};

import {matchesQuery} from '../../../src/utils/text';
import {buildBook} from '../fixtures/books';
import {findRecord, toPage} from '../responses';
import type {Routes} from '../types';

export const catalogRoutes: Routes = {
  searchCatalog: ({query, records}) =>
    toPage(
      records.books.filter(book => matchesQuery(book.title, query?.q ?? '')),
    ),
  createBook: ({body, records}) => {
    const book = buildBook(body);
    records.books.push(book);
    return book;
  },
  updateBook: ({path, body, records}) =>
    Object.assign(findRecord(records.books, path.bookId), body),
  mergeBook: ({body, records}) => findRecord(records.books, body.targetBookId),
  countCatalogQueue: ({records}) => ({
    suggestionCount: records.bookSuggestions.length,
    correctionCount: records.bookCorrections.length,
  }),
  listBookSuggestions: ({records}) => toPage(records.bookSuggestions),
  decideBookSuggestions: ({body, records}) => {
    records.bookSuggestions = records.bookSuggestions.filter(
      ({id}) => !body.bookIds.includes(id),
    );
  },
  submitBookCorrection: () => undefined,
  listBookCorrections: ({records}) => toPage(records.bookCorrections),
  decideBookCorrection: ({path, records}) => {
    records.bookCorrections = records.bookCorrections.filter(
      ({id}) => id !== path.correctionId,
    );
  },
};

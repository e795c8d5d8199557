import type {Book, Note} from '../../src/services/api/generated/types.gen';
import {buildBook} from '../api/fixtures/books';
import {
  buildNote,
  buildReading,
  type ReadingRecord,
} from '../api/fixtures/readings';
import {api} from './renderApp';

/** Stores a book of 400 pages in which the signed-in user is at page 146. */
export const storeBookInProgress = (overrides: Partial<Book> = {}): Book => {
  const book = buildBook({
    pages: 400,
    shelfEntry: {
      shelf: 'reading',
      currentPage: 146,
      pageCount: null,
      rating: null,
      finishedAt: null,
    },
    ...overrides,
  });
  api.records.books.push(book);
  return book;
};

export const storeReading = (
  overrides: Partial<ReadingRecord> = {},
): ReadingRecord => {
  const reading = buildReading({
    ...overrides,
    book: overrides.book ?? storeBookInProgress(),
  });
  api.records.readings.push(reading);
  return reading;
};

export const storeNote = (
  reading: ReadingRecord,
  overrides: Partial<Note> = {},
): Note => {
  const note = buildNote({readingId: reading.id, ...overrides});
  reading.noteCount += 1;
  api.records.notes.push(note);
  return note;
};

import type {
  Book,
  BookSummary,
  OwnShelfEntry,
  SetShelfEntryRequest,
  Shelf,
} from '../services/api/generated/types.gen';

export const SHELVES = ['read', 'reading', 'want'] as const;

export type ShelfChanges = Omit<SetShelfEntryRequest, 'changedAt' | 'sentAt'>;

/** A book whose detail fields may not have been fetched. */
export type PartialBook = BookSummary & Partial<Book>;

const EMPTY_ENTRY = {
  rating: null,
  finishedAt: null,
  currentPage: null,
  pageCount: null,
};

const predictShelf = (
  entry: OwnShelfEntry | null,
  changes: ShelfChanges,
): Shelf => {
  if (changes.shelf) {
    return changes.shelf;
  }
  if (entry) {
    return entry.shelf === 'want' && changes.currentPage
      ? 'reading'
      : entry.shelf;
  }
  return changes.rating ? 'read' : 'reading';
};

const replaceRating = (book: PartialBook, newRating: number) => {
  const oldRating = book.shelfEntry?.rating ?? 0;
  const countInStar = (rating: number, index: number) =>
    Number(Math.ceil(rating) === index + 1);

  return {
    ratingSum: book.ratingSum - oldRating + newRating,
    ratingCount: book.ratingCount - Math.sign(oldRating) + Math.sign(newRating),
    ratingDistribution: book.ratingDistribution?.map(
      (count, index) =>
        count - countInStar(oldRating, index) + countInStar(newRating, index),
    ),
  };
};

/**
 * Predicts `book` after the server applies `changes`; null removes its entry.
 * Applying the same changes again has no effect.
 */
export const applyShelfChanges = <T extends PartialBook>(
  book: T,
  changes: ShelfChanges | null,
): T => {
  if (changes === null) {
    return {
      ...book,
      ...replaceRating(book, 0),
      shelfEntry: null,
      shelfNote: null,
    };
  }
  const {note = book.shelfNote, ...entryChanges} = changes;
  const shelfEntry = {
    ...(book.shelfEntry ?? EMPTY_ENTRY),
    ...entryChanges,
    shelf: predictShelf(book.shelfEntry, changes),
  };
  return {
    ...book,
    ...replaceRating(book, shelfEntry.rating ?? 0),
    shelfEntry,
    shelfNote: note,
  };
};

import type {TFunction} from 'i18next';
import {z} from 'zod';

import {limits} from '../../services/api/generated/limits.gen';
import type {Book} from '../../services/api/generated/types.gen';
import {joinNames} from '../../utils/books';
import {
  createOptionalIntegerSchema,
  createTextSchema,
} from '../../utils/fieldSchemas';
import {parseIsbn} from '../../utils/isbn';

export const BOOK_LIMITS = limits.SuggestBookRequest;

const splitNames = (text: string): string[] =>
  text
    .split(/[,;]/)
    .map(name => name.trim())
    .filter(name => name !== '');

/** Validates the text of each catalog field and converts it to the API's value. */
export const createBookSchema = (t: TFunction) => {
  const createOptionalText = (limit: {maxLength: number}) =>
    createTextSchema(t, {...limit, minLength: 0}).transform(
      text => text || null,
    );

  return z.object({
    title: createTextSchema(t, {...BOOK_LIMITS.title, minLength: 1}),
    authors: z
      .string()
      .transform(splitNames)
      .refine(names => names.length > 0, t('common.validation.required')),
    isbn13: z
      .string()
      .trim()
      .refine(text => !text || parseIsbn(text), t('books.form.invalidIsbn'))
      .transform(parseIsbn),
    translators: z.string().transform(splitNames),
    originalTitle: createOptionalText(BOOK_LIMITS.originalTitle),
    publisher: createOptionalText(BOOK_LIMITS.publisher),
    year: createOptionalIntegerSchema(t, BOOK_LIMITS.year),
    pages: createOptionalIntegerSchema(t, BOOK_LIMITS.pages),
    description: createOptionalText(BOOK_LIMITS.description),
  });
};

export type BookFormValues = z.input<ReturnType<typeof createBookSchema>>;
export type BookFormOutput = z.output<ReturnType<typeof createBookSchema>>;

export const toBookFormValues = (book: Partial<Book> = {}): BookFormValues => ({
  title: book.title ?? '',
  authors: joinNames(book.authors ?? []),
  isbn13: book.isbn13 ?? '',
  translators: joinNames(book.translators ?? []),
  originalTitle: book.originalTitle ?? '',
  publisher: book.publisher ?? '',
  year: String(book.year ?? ''),
  pages: String(book.pages ?? ''),
  description: book.description ?? '',
});

import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import BookLabel from '../../../components/books/BookLabel';
import type {BookSummary} from '../../../services/api/generated/types.gen';
import {joinNames} from '../../../utils/books';
import {joinDetails} from '../../../utils/text';

type Props = PropsWithChildren<{book: BookSummary}>;

/** A book with the details that tell one edition from another. */
const CatalogBookDetails = ({book, children}: Props) => {
  const {t} = useTranslation();
  const translators = joinNames(book.translators);

  return (
    <BookLabel
      book={book}
      coverWidth={54}
      details={[
        joinNames(book.authors),
        translators && t('books.translatedBy', {names: translators}),
        joinDetails(book.publisher, book.year),
        book.isbn13
          ? t('books.isbn', {isbn: book.isbn13})
          : t('catalog.noIsbn'),
      ]}>
      {children}
    </BookLabel>
  );
};

export default CatalogBookDetails;

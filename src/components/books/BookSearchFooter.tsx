import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useShelfEntries} from '../../hooks/useShelf';
import type {BookSummary} from '../../services/api/generated/types.gen';
import EmptyState from '../ui/EmptyState';
import SectionHeader from '../ui/SectionHeader';

// An ISBN with a wrong checksum matches too, so that the form can point that out.
const ISBN_LIKE_PATTERN = /^[\d\s-]{9,}[\dxX]$/;

export type RenderBook = (book: BookSummary) => ReactElement;

type Props = {
  searchText: string;
  results: BookSummary[];
  renderBook: RenderBook;
};

/**
 * Lists the user's matching books that a search omits, which are pending books
 * and other editions of a found work. Then it offers the suggestion form.
 */
const BookSearchFooter = ({searchText, results, renderBook}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const shelfQuery = useShelfEntries(useCurrentUser().id, {q: searchText});
  const omittedEntries = (shelfQuery.data?.pages[0]?.items ?? []).filter(
    entry => !results.some(book => book.id === entry.bookId),
  );

  const suggestAction = {
    label: t('books.suggestion.title'),
    onPress: () =>
      navigation.navigate(
        'BookSuggestion',
        ISBN_LIKE_PATTERN.test(searchText)
          ? {isbn: searchText}
          : {title: searchText},
      ),
  };

  if (results.length === 0 && omittedEntries.length === 0) {
    return (
      <EmptyState
        icon="search-x"
        title={t('books.search.emptyTitle')}
        message={t('books.search.emptyMessage')}
        action={suggestAction}
      />
    );
  }

  return (
    <>
      {omittedEntries.length > 0 && (
        <SectionHeader padded title={t('books.fromShelf')} />
      )}
      {omittedEntries.map(({book}) => (
        <Fragment key={book.id}>{renderBook(book)}</Fragment>
      ))}
      <EmptyState
        compact
        icon="book-plus"
        title={t('books.search.missingTitle')}
        secondaryAction={suggestAction}
      />
    </>
  );
};

export default BookSearchFooter;

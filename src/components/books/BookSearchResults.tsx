import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBookSearch} from '../../hooks/useBooks';
import type {PartialBook} from '../../utils/shelfChanges';
import EmptyState from '../ui/EmptyState';
import BookList from './BookList';

// An ISBN with a wrong checksum matches too, so that the form can point that out.
const ISBN_LIKE_PATTERN = /^[\d\s-]{9,}[\dxX]$/;

type Props = {searchText: string; renderItem?: ListRenderItem<PartialBook>};

const BookSearchResults = ({searchText, renderItem}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useBookSearch(searchText);
  const hasResults = Boolean(query.data?.pages[0]?.items.length);
  const listRef = useRef<FlashListRef<PartialBook>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText]);

  const handleSuggest = () =>
    navigation.navigate(
      'BookSuggestion',
      ISBN_LIKE_PATTERN.test(searchText)
        ? {isbn: searchText}
        : {title: searchText},
    );
  const suggestAction = {
    label: t('books.suggestion.title'),
    onPress: handleSuggest,
  };

  return (
    <BookList
      ref={listRef}
      query={query}
      renderItem={renderItem}
      footer={
        hasResults &&
        !query.hasNextPage && (
          <EmptyState
            compact
            icon="book-plus"
            title={t('books.search.missingTitle')}
            secondaryAction={suggestAction}
          />
        )
      }
      empty={
        <EmptyState
          icon="search-x"
          title={t('books.search.emptyTitle')}
          message={t('books.search.emptyMessage')}
          action={suggestAction}
        />
      }
    />
  );
};

export default BookSearchResults;

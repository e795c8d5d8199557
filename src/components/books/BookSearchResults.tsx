import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

import {useBookSearch} from '../../hooks/useBooks';
import type {PartialBook} from '../../utils/shelfChanges';
import BookList from './BookList';
import BookRow from './BookRow';
import BookSearchFooter, {type RenderBook} from './BookSearchFooter';

const renderBookRow: RenderBook = book => <BookRow book={book} />;

type Props = {searchText: string; renderBook?: RenderBook};

const BookSearchResults = ({searchText, renderBook = renderBookRow}: Props) => {
  const query = useBookSearch(searchText);
  const results = query.data?.pages.flatMap(page => page.items) ?? [];
  const listRef = useRef<FlashListRef<PartialBook>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText]);

  const footer = (
    <BookSearchFooter
      searchText={searchText}
      results={results}
      renderBook={renderBook}
    />
  );

  return (
    <BookList
      ref={listRef}
      query={query}
      renderItem={({item}) => renderBook(item)}
      footer={results.length > 0 && !query.hasNextPage && footer}
      empty={footer}
    />
  );
};

export default BookSearchResults;

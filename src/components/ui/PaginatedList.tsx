import {useMemo} from 'react';

import {useNextPageLoader} from '../../hooks/useNextPageLoader';
import ItemList, {type ItemListProps} from './ItemList';
import NextPageStatus, {type NextPageState} from './NextPageStatus';
import QueryFallback, {
  getVisibleData,
  isAccessError,
  type FallbackProps,
  type QueryState,
} from './QueryFallback';

/** The part of an infinite query of `{items, nextCursor}` pages that the list reads. */
export type PaginatedQuery<Item> = QueryState<{
  pages: readonly {items: readonly Item[]}[];
}> &
  NextPageState & {hasNextPage: boolean; isFetching: boolean};

type ItemSource<Item> =
  | {query: PaginatedQuery<Item>; items?: undefined}
  | {
      query: PaginatedQuery<unknown>;
      /** Rows derived from the query's items, such as items with section headings. */
      items: readonly Item[];
    };

export type PaginatedListProps<Item> = Omit<ItemListProps<Item>, 'items'> &
  FallbackProps &
  ItemSource<Item>;

const useVisibleItems = <Item,>(source: ItemSource<Item>): readonly Item[] => {
  const data =
    source.items === undefined ? getVisibleData(source.query) : undefined;
  const pageItems = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  return source.items && !isAccessError(source.query.error)
    ? source.items
    : pageItems;
};

/** A list that owns every state of an infinite query, from its skeleton to a failed page. */
const PaginatedList = <Item,>(props: PaginatedListProps<Item>) => {
  const {query, skeleton, notFound, forbidden, empty, footer, ...listProps} =
    props;
  const items = useVisibleItems<Item>(props);
  const isLoaded = getVisibleData<unknown>(query) !== undefined;
  const loadNextPage = useNextPageLoader(query);

  return (
    <ItemList
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
      items={items}
      empty={
        isLoaded ? (
          empty
        ) : (
          <QueryFallback
            query={query}
            skeleton={skeleton}
            notFound={notFound}
            forbidden={forbidden}
          />
        )
      }
      footer={
        isLoaded && (
          <>
            <NextPageStatus query={query} />
            {footer}
          </>
        )
      }
    />
  );
};

export default PaginatedList;

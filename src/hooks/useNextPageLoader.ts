import {useEffect, useState} from 'react';

type InfiniteQuery = {
  data?: {pages: readonly unknown[]};
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

/**
 * Returns a list's `onEndReached` handler. A list reports its end only once,
 * and a refetch can delay or cancel the next page, so the request for that page
 * stands until it has loaded.
 */
export const useNextPageLoader = ({
  data,
  hasNextPage,
  isFetching,
  isFetchNextPageError,
  fetchNextPage,
}: InfiniteQuery): (() => void) => {
  const nextPageIndex = data?.pages.length ?? 0;
  const [requestedPageIndex, setRequestedPageIndex] = useState<number>();
  const isRequested = hasNextPage && requestedPageIndex === nextPageIndex;

  useEffect(() => {
    if (isRequested && !isFetching && !isFetchNextPageError) {
      fetchNextPage();
    }
  }, [fetchNextPage, isFetchNextPageError, isFetching, isRequested]);

  return () => setRequestedPageIndex(hasNextPage ? nextPageIndex : undefined);
};

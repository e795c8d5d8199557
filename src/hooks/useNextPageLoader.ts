import {useEffect, useRef} from 'react';

type InfiniteQuery = {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

/**
 * Returns a list's `onEndReached` handler. Fetching a page would cancel a
 * running refetch, so a request that arrives during one waits for its end.
 */
export const useNextPageLoader = ({
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  isFetchNextPageError,
  fetchNextPage,
}: InfiniteQuery): (() => void) => {
  const isDeferred = useRef(false);
  const canLoad = hasNextPage && !isFetchingNextPage && !isFetchNextPageError;

  // A refetch cancels a loading page and clears a failed one, and the list
  // does not report its end a second time.
  const isPageRequested = isFetchingNextPage || isFetchNextPageError;
  const wasPageRequested = useRef(false);
  useEffect(() => {
    if (wasPageRequested.current && isFetching && !isPageRequested) {
      isDeferred.current = true;
    }
    wasPageRequested.current = isPageRequested;
  }, [isFetching, isPageRequested]);

  useEffect(() => {
    if (isDeferred.current && !isFetching) {
      isDeferred.current = false;
      if (canLoad) {
        fetchNextPage();
      }
    }
  }, [canLoad, fetchNextPage, isFetching]);

  return () => {
    isDeferred.current = canLoad && isFetching;
    if (canLoad && !isFetching) {
      fetchNextPage();
    }
  };
};

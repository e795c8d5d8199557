import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type CursorPage = {items: unknown[]; nextCursor?: string | null};
type Cursor = string | null;

type PaginatedQueryOptions<Page> = Omit<
  UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & {
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<{data: Page}>;
};

/** An infinite query over a route that answers `{items, nextCursor}`. */
export const usePaginatedQuery = <Page extends CursorPage>({
  fetchPage,
  ...options
}: PaginatedQueryOptions<Page>): UseInfiniteQueryResult<InfiniteData<Page>> =>
  useInfiniteQuery({
    ...options,
    queryFn: async ({pageParam, signal}) =>
      (await fetchPage(pageParam ?? undefined, signal)).data,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });

import {useIsFocused} from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import {getDiscoverFeed, getFeed} from '../services/api/generated/sdk.gen';
import type {PostPage} from '../services/api/generated/types.gen';
import {getErrorMessage} from '../services/api/getErrorMessage';
import {PERSISTED_QUERY, truncatePages} from '../services/query/persistence';
import {postKeys, type FeedName} from '../services/queryKeys/posts';
import {showErrorToast} from '../services/toast';
import {usePaginatedQuery} from './usePaginatedQuery';

const NEW_POSTS_POLL_INTERVAL_MS = 60_000;
const FEED_ROUTES = {following: getFeed, discover: getDiscoverFeed};
const EMPTY_PAGE: PostPage = {items: [], nextCursor: null};

const getNewestPostTime = (page?: PostPage): number =>
  page?.items[0] ? Date.parse(page.items[0].createdAt) : 0;

/** Polls a page of one post while the screen is focused. */
const useNewestPage = (name: FeedName): PostPage =>
  useQuery({
    queryKey: postKeys.newest(name),
    queryFn: async ({signal}) =>
      (await FEED_ROUTES[name]({query: {limit: 1}, signal})).data,
    initialData: EMPTY_PAGE,
    enabled: useIsFocused(),
    refetchInterval: NEW_POSTS_POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  }).data;

/** While `isScrolled`, new posts set `hasNewPosts` instead of shifting the list. */
export const useFeed = (name: FeedName, isScrolled: boolean) => {
  const queryClient = useQueryClient();
  const newestPage = useNewestPage(name);

  const fetchPage = (cursor?: string, signal?: AbortSignal) => {
    if (!cursor) {
      // The polled post may have left the feed, as it does when its author is unfollowed.
      queryClient.setQueryData(postKeys.newest(name), EMPTY_PAGE);
    }
    return FEED_ROUTES[name]({query: {cursor}, signal});
  };

  const query = usePaginatedQuery({
    queryKey: postKeys.feed(name),
    fetchPage,
    refetchOnMount: 'always',
    refetchOnWindowFocus: !isScrolled,
    refetchOnReconnect: !isScrolled,
    ...PERSISTED_QUERY,
  });

  // On a return to the top, the distant pages are dropped, which bounds the next refetch.
  useEffect(() => {
    if (!isScrolled) {
      return undefined;
    }
    return () => {
      queryClient.setQueryData<InfiniteData<unknown>>(
        postKeys.feed(name),
        data => data && truncatePages(data),
        {
          updatedAt: queryClient.getQueryState(postKeys.feed(name))
            ?.dataUpdatedAt,
        },
      );
    };
  }, [isScrolled, name, queryClient]);

  // A refetch would request every loaded page again, one after another.
  const refreshFeed = async (): Promise<void> => {
    try {
      const {data: firstPage} = await fetchPage();
      await queryClient.cancelQueries({queryKey: postKeys.feed(name)});
      queryClient.setQueryData<InfiniteData<PostPage>>(postKeys.feed(name), {
        pages: [firstPage],
        pageParams: [null],
      });
    } catch (error) {
      showErrorToast(getErrorMessage(error), refreshFeed);
    }
  };

  const hasNewPosts =
    query.data !== undefined &&
    !query.isRefetching &&
    getNewestPostTime(newestPage) > getNewestPostTime(query.data.pages[0]);

  return {query, hasNewPosts, refreshFeed};
};

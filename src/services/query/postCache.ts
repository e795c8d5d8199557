import type {InfiniteData, QueryClient} from '@tanstack/react-query';

import type {Post, PostPage} from '../api/generated/types.gen';
import {postKeys} from '../queryKeys/posts';
import {removeCachedItems} from './entityCache';
import {refreshShelfQueries} from './shelfCache';

/** Refetches the lists that a new or edited post can enter or leave. */
export const refreshPostQueries = async (
  queryClient: QueryClient,
  post: Post,
): Promise<void> => {
  // A first load that started before the write would otherwise finish without it.
  await queryClient.cancelQueries({queryKey: postKeys.lists});
  queryClient.invalidateQueries({queryKey: postKeys.lists});
  if (post.bookId && post.rating) {
    refreshShelfQueries(queryClient, post.bookId);
  }
};

/** Shows a post that the outbox has just published, in place of its pending card. */
export const cachePublishedPost = (
  queryClient: QueryClient,
  post: Post,
): void => {
  const queryKey = postKeys.feed('following');
  // After a lost response, a refetch may already have delivered the post.
  removeCachedItems(queryClient, item => item.id === post.id, queryKey);
  queryClient.setQueryData<InfiniteData<PostPage>>(
    queryKey,
    feed =>
      feed && {
        ...feed,
        pages: feed.pages.map((page, index) =>
          index === 0 ? {...page, items: [post, ...page.items]} : page,
        ),
      },
  );
  refreshPostQueries(queryClient, post);
};

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  deletePost,
  getPost,
  likePost,
  listBookReviews,
  listClubPosts,
  listUserPosts,
  unlikePost,
} from '../services/api/generated/sdk.gen';
import type {
  Post,
  PostKind,
  ReviewScope,
} from '../services/api/generated/types.gen';
import {
  findCachedEntity,
  removeCachedItems,
  updateCachedEntity,
} from '../services/query/entityCache';
import {postKeys} from '../services/queryKeys/posts';
import {useOptimisticToggle} from './useOptimisticToggle';
import {usePaginatedQuery} from './usePaginatedQuery';

export const usePost = (postId: string) => {
  const queryClient = useQueryClient();
  // Read once: initial data that appears later would overwrite a 404.
  const cachedPost = useMemo(
    () => findCachedEntity<Post>(queryClient, postId, 'likeCount'),
    [postId, queryClient],
  );

  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: async ({signal}) => (await getPost({path: {postId}, signal})).data,
    // Unlike placeholder data, initial data is cached, so a like reaches it.
    initialData: cachedPost,
    staleTime: 0,
  });
};

export const useUserPosts = (userId: string, kind?: PostKind) =>
  usePaginatedQuery({
    queryKey: postKeys.byUser(userId, kind),
    fetchPage: (cursor, signal) =>
      listUserPosts({path: {userId}, query: {kind, cursor}, signal}),
  });

export const useClubPosts = (clubId: string) =>
  usePaginatedQuery({
    queryKey: postKeys.byClub(clubId),
    fetchPage: (cursor, signal) =>
      listClubPosts({path: {clubId}, query: {cursor}, signal}),
  });

export const useBookReviews = (
  bookId: string,
  scope: ReviewScope = 'edition',
) =>
  usePaginatedQuery({
    queryKey: postKeys.byBook(bookId, scope),
    fetchPage: (cursor, signal) =>
      listBookReviews({path: {bookId}, query: {scope, cursor}, signal}),
  });

const applyLike = (post: Post, isLiked: boolean): Post =>
  post.isLiked === isLiked
    ? post
    : {...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1)};

export const useSetPostLiked = (postId: string) => {
  const queryClient = useQueryClient();

  return useOptimisticToggle({
    id: `like:${postId}`,
    sendValue: isLiked => (isLiked ? likePost : unlikePost)({path: {postId}}),
    cacheValue: isLiked =>
      updateCachedEntity<Post>(queryClient, postId, post =>
        applyLike(post, isLiked),
      ),
  });
};

export const useDeletePost = (postId: string, onDeleted: () => void) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deletePost({path: {postId}}),
    onSuccess: () => {
      onDeleted();
      removeCachedItems(queryClient, item => item.id === postId);
      queryClient.invalidateQueries({queryKey: postKeys.detail(postId)});
    },
  });
};

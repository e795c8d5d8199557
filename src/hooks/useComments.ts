import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  createComment,
  deleteComment,
  listComments,
  updateComment,
} from '../services/api/generated/sdk.gen';
import type {
  Comment,
  CommentPage,
  Post,
} from '../services/api/generated/types.gen';
import {
  findCachedEntity,
  removeCachedItems,
  updateCachedEntity,
} from '../services/query/entityCache';
import {postKeys} from '../services/queryKeys/posts';
import {usePaginatedQuery} from './usePaginatedQuery';
import type {TextDraft} from './useTextDraft';

/** A sent comment is cached ahead of the unloaded pages, so a later page repeats it. */
const mergePages = (pages: CommentPage[]): Comment[] => {
  const comments = pages.flatMap(page => page.items);
  const commentsById = new Map(comments.map(comment => [comment.id, comment]));
  return [...commentsById.values()].sort(
    (first, second) =>
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
};

export const useComments = (postId: string) => {
  const query = usePaginatedQuery({
    queryKey: postKeys.comments(postId),
    fetchPage: (cursor, signal) =>
      listComments({path: {postId}, query: {cursor}, signal}),
    staleTime: 0,
  });
  const comments = useMemo(
    () => mergePages(query.data?.pages ?? []),
    [query.data],
  );

  return {query, comments};
};

const changeCommentCount = (
  queryClient: QueryClient,
  postId: string,
  delta: number,
) =>
  updateCachedEntity<Post>(queryClient, postId, post => ({
    ...post,
    commentCount: Math.max(post.commentCount + delta, 0),
  }));

const cacheCreatedComment = async (
  queryClient: QueryClient,
  comment: Comment,
) => {
  const queryKey = postKeys.comments(comment.postId);
  await queryClient.cancelQueries({queryKey});
  if (findCachedEntity(queryClient, comment.id)) {
    return;
  }
  changeCommentCount(queryClient, comment.postId, 1);

  const data = queryClient.getQueryData<InfiniteData<CommentPage>>(queryKey);
  if (!data) {
    queryClient.invalidateQueries({queryKey});
    return;
  }
  const pages = data.pages.map((page, index) =>
    index === 0 ? {...page, items: [...page.items, comment]} : page,
  );
  queryClient.setQueryData(queryKey, {...data, pages});
};

export const useCreateComment = (
  postId: string,
  onCreated: (draft: TextDraft) => void,
) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({text, idempotencyKey}: TextDraft) =>
      createComment({
        path: {postId},
        body: {text},
        headers: {'Idempotency-Key': idempotencyKey},
      }),
    onSuccess: async ({data: comment}, draft) => {
      await cacheCreatedComment(queryClient, comment);
      onCreated(draft);
    },
  });
};

export const useUpdateComment = (commentId: string, onUpdated: () => void) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (text: string) =>
      updateComment({path: {commentId}, body: {text}}),
    onSuccess: ({data: comment}) => {
      updateCachedEntity<Comment>(queryClient, commentId, () => comment);
      onUpdated();
    },
  });
};

export const useDeleteComment = (comment: Comment) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteComment({path: {commentId: comment.id}}),
    onSuccess: () => {
      removeCachedItems(queryClient, item => item.id === comment.id);
      if (comment.state === 'visible') {
        changeCommentCount(queryClient, comment.postId, -1);
      }
    },
  });
};

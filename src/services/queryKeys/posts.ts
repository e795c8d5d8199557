import type {PostKind, ReviewScope} from '../api/generated/types.gen';

export type FeedName = 'following' | 'discover';

const lists = ['posts', 'list'] as const;

export const postKeys = {
  lists,
  feed: (name: FeedName) => [...lists, 'feed', name] as const,
  byUser: (userId: string, kind?: PostKind) =>
    [...lists, 'user', userId, kind] as const,
  byClub: (clubId: string) => [...lists, 'club', clubId] as const,
  byBook: (bookId: string, scope: ReviewScope) =>
    [...lists, 'book', bookId, scope] as const,
  newest: (name: FeedName) => ['posts', 'newest', name] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
  comments: (postId: string) => ['posts', 'comments', postId] as const,
};

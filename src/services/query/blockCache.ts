import type {QueryClient} from '@tanstack/react-query';

import {resetChatCache} from '../chat/chatCache';
import {removeCachedItems} from './entityCache';

const USER_FIELDS = ['actor', 'author', 'peer', 'sender', 'user'] as const;

type UserContent = {id?: string} & {
  [Field in (typeof USER_FIELDS)[number]]?: {id: string} | null;
};

/** Drops a blocked user and their content from every query, then refetches. */
export const removeCachedUser = (
  queryClient: QueryClient,
  userId: string,
): void => {
  const belongsToUser = (item: UserContent) =>
    item.id === userId || USER_FIELDS.some(field => item[field]?.id === userId);

  removeCachedItems<UserContent>(queryClient, belongsToUser);
  queryClient.invalidateQueries();
  queryClient.resetQueries({
    predicate: query => belongsToUser(query.state.data ?? {}),
  });
  resetChatCache(queryClient);
};

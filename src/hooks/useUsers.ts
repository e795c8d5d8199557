import {keepPreviousData} from '@tanstack/react-query';

import {
  listSuggestedUsers,
  searchUsers,
} from '../services/api/generated/sdk.gen';
import {userKeys} from '../services/queryKeys/users';
import {useIsOnline} from './useIsOnline';
import {usePaginatedQuery} from './usePaginatedQuery';

/** Followed users come first, also for an empty `text`. Null sends no request. */
export const useUserSearch = (text: string | null) => {
  const isOnline = useIsOnline();

  return usePaginatedQuery({
    queryKey: userKeys.search(text),
    fetchPage: (cursor, signal) =>
      searchUsers({query: {q: text ?? '', cursor}, signal}),
    enabled: text !== null,
    placeholderData: isOnline && text !== null ? keepPreviousData : undefined,
  });
};

export const useSuggestedUsers = () =>
  usePaginatedQuery({
    queryKey: userKeys.suggestions,
    fetchPage: (cursor, signal) =>
      listSuggestedUsers({query: {cursor}, signal}),
  });

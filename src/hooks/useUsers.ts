import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  getProfile,
  getProfileByHandle,
  listSuggestedUsers,
  searchUsers,
  updateCurrentUser,
} from '../services/api/generated/sdk.gen';
import type {UpdateCurrentUserRequest} from '../services/api/generated/types.gen';
import {updateCachedEntity} from '../services/query/entityCache';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {userKeys} from '../services/queryKeys/users';
import {setCurrentUser} from '../stores/sessionStore';
import {useCurrentUser} from './useCurrentUser';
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

export const useProfile = (target: {userId: string} | {handle: string}) => {
  const currentUser = useCurrentUser();
  const hasId = !('handle' in target);

  return useQuery({
    queryKey: hasId
      ? userKeys.profile(target.userId)
      : userKeys.profileByHandle(target.handle),
    queryFn: async ({signal}) => {
      const response = hasId
        ? await getProfile({path: target, signal})
        : await getProfileByHandle({query: target, signal});
      return response.data;
    },
    ...(hasId && target.userId === currentUser.id && PERSISTED_QUERY),
  });
};

export const useUpdateProfile = (onSaved: () => void) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: UpdateCurrentUserRequest) => updateCurrentUser({body}),
    onSuccess: ({data: user}) => {
      const {displayName, avatarKey, avatarUrl, bio, city} = user;
      const fields = {displayName, avatarKey, avatarUrl, bio, city};
      setCurrentUser(user);
      updateCachedEntity(queryClient, user.id, copy => ({...copy, ...fields}));
      onSaved();
    },
  });
};

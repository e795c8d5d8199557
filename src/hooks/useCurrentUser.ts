import {useQuery} from '@tanstack/react-query';

import {getCurrentUser} from '../services/api/generated/sdk.gen';
import type {CurrentUser} from '../services/api/generated/types.gen';
import {authKeys} from '../services/queryKeys/auth';
import {setCurrentUser, useSessionStore} from '../stores/sessionStore';

export const useCurrentUser = (): CurrentUser => {
  const user = useSessionStore(state => state.user);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in session.');
  }
  return user;
};

/** Unlike `useCurrentUser`, a refresh of the account does not re-render the caller. */
export const useCurrentUserId = (): string | undefined =>
  useSessionStore(state => state.user?.id);

/** Refreshes the cached user at start, in the foreground and on reconnecting. */
export const useCurrentUserSync = (): void => {
  useQuery({
    queryKey: authKeys.currentUser,
    queryFn: async ({signal}) => {
      const {data: user} = await getCurrentUser({signal});
      setCurrentUser(user);
      return user;
    },
    staleTime: 0,
  });
};

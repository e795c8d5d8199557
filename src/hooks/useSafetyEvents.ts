import {useQueryClient} from '@tanstack/react-query';

import {removeCachedUser} from '../services/query/blockCache';
import {useSocketEvent} from './useSocketEvents';

/** Applies blocks and moderators' decisions, either of which can affect any query. */
export const useSafetyEvents = (): void => {
  const queryClient = useQueryClient();

  useSocketEvent('block:changed', ({userId, isBlocked}) =>
    isBlocked
      ? removeCachedUser(queryClient, userId)
      : queryClient.invalidateQueries(),
  );
  useSocketEvent('moderation:changed', () => queryClient.invalidateQueries());
};

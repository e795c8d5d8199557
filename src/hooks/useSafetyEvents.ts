import {useQueryClient} from '@tanstack/react-query';

import {removeCachedUser} from '../services/query/blockCache';
import {removeUnsentQuotes} from '../stores/chatStore';
import {useSocketEvent} from './useSocketEvents';

/** Applies blocks and moderators' decisions, either of which can affect any query. */
export const useSafetyEvents = (): void => {
  const queryClient = useQueryClient();

  useSocketEvent('block:changed', ({userId, isBlocked}) => {
    if (isBlocked) {
      removeCachedUser(queryClient, userId);
      removeUnsentQuotes(userId);
    } else {
      queryClient.invalidateQueries();
    }
  });
  useSocketEvent('moderation:changed', () => queryClient.invalidateQueries());
};

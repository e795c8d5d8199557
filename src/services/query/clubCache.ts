import type {QueryClient} from '@tanstack/react-query';

import {clubKeys} from '../queryKeys/clubs';
import {eventKeys} from '../queryKeys/events';
import {postKeys} from '../queryKeys/posts';

/** Refetches what depends on a club, its events or the user's membership in it. */
export const refreshClubQueries = async (
  queryClient: QueryClient,
  clubId: string,
): Promise<void> => {
  queryClient.invalidateQueries({queryKey: postKeys.lists});
  await Promise.all(
    [clubKeys.club(clubId), clubKeys.lists, eventKeys.all].map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  );
};

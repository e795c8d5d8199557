import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {clubKeys} from '../queryKeys/clubs';
import {eventKeys} from '../queryKeys/events';
import {postKeys} from '../queryKeys/posts';
import {readingKeys} from '../queryKeys/readings';
import {videoKeys} from '../queryKeys/video';

/** Refetches what depends on a club, its events, its readings or the user's membership in it. */
export const refreshClubQueries = async (
  queryClient: QueryClient,
  clubId: string,
): Promise<void> => {
  const refetchQueries = async (queryKey: QueryKey) => {
    // Invalidation alone lets a first load finish with data from before the change.
    await queryClient.cancelQueries({queryKey});
    await queryClient.invalidateQueries({queryKey});
  };

  refetchQueries(postKeys.lists);
  await Promise.all(
    [clubKeys.club(clubId), clubKeys.lists, eventKeys.all, readingKeys.all].map(
      refetchQueries,
    ),
  );
};

/** Refetches every query that a missed club, call or reading event would have changed. */
export const refreshAllClubQueries = (queryClient: QueryClient): void =>
  [clubKeys.all, eventKeys.all, readingKeys.all, videoKeys.clubCalls].forEach(
    queryKey => queryClient.invalidateQueries({queryKey}),
  );

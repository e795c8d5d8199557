import type {QueryClient, QueryKey} from '@tanstack/react-query';

import {clubKeys} from '../queryKeys/clubs';
import {eventKeys} from '../queryKeys/events';
import {postKeys} from '../queryKeys/posts';
import {readingKeys} from '../queryKeys/readings';
import {videoKeys} from '../queryKeys/video';

const refetchQueries = async (queryClient: QueryClient, queryKey: QueryKey) => {
  // Invalidation alone lets a first load finish with data from before the change.
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
};

/** Refetches a club, its member lists and the lists that show its card. */
export const refreshClubMembers = async (
  queryClient: QueryClient,
  clubId: string,
): Promise<void> => {
  await Promise.all([
    refetchQueries(queryClient, clubKeys.club(clubId)),
    refetchQueries(queryClient, clubKeys.lists),
  ]);
};

/** Refetches what depends on a club, its events, its readings or the user's membership in it. */
export const refreshClubQueries = async (
  queryClient: QueryClient,
  clubId: string,
): Promise<void> => {
  // Not awaited: a feed of many pages would keep the caller's button pending.
  refetchQueries(queryClient, postKeys.lists);
  await Promise.all([
    refreshClubMembers(queryClient, clubId),
    refetchQueries(queryClient, eventKeys.all),
    refetchQueries(queryClient, readingKeys.all),
  ]);
};

/** Refetches every query that a missed club, call or reading event would have changed. */
export const refreshAllClubQueries = (queryClient: QueryClient): void =>
  [clubKeys.all, eventKeys.all, readingKeys.all, videoKeys.clubCalls].forEach(
    queryKey => queryClient.invalidateQueries({queryKey}),
  );

import {type QueryClient, useQueryClient} from '@tanstack/react-query';

import {
  followUser,
  listFollowees,
  listFollowers,
  unfollowUser,
} from '../services/api/generated/sdk.gen';
import type {Profile} from '../services/api/generated/types.gen';
import {
  findCachedEntity,
  updateCachedEntity,
} from '../services/query/entityCache';
import {postKeys} from '../services/queryKeys/posts';
import {type FollowRelation, userKeys} from '../services/queryKeys/users';
import {useCurrentUser} from './useCurrentUser';
import {useOptimisticToggle} from './useOptimisticToggle';
import {usePaginatedQuery} from './usePaginatedQuery';

/** A cached copy of a user: a summary, a list item or a whole profile. */
type CachedUser = Pick<Profile, 'id'> & Partial<Profile>;

const FOLLOW_LISTS = {followers: listFollowers, following: listFollowees};

export const useFollowList = (userId: string, relation: FollowRelation) =>
  usePaginatedQuery({
    queryKey: userKeys.follows(userId, relation),
    fetchPage: (cursor, signal) =>
      FOLLOW_LISTS[relation]({path: {userId}, query: {cursor}, signal}),
  });

const addToCount = (
  user: CachedUser,
  field: 'followerCount' | 'followingCount',
  delta: number,
): CachedUser =>
  user[field] === undefined ? user : {...user, [field]: user[field] + delta};

const cacheFollow = (
  queryClient: QueryClient,
  {followerId, followeeId}: {followerId: string; followeeId: string},
  isFollowing: boolean,
): void => {
  const delta = isFollowing ? 1 : -1;
  const isOutdated = (user?: CachedUser) => user?.isFollowing === !isFollowing;

  if (isOutdated(findCachedEntity(queryClient, followeeId, 'isFollowing'))) {
    updateCachedEntity<CachedUser>(queryClient, followerId, user =>
      addToCount(user, 'followingCount', delta),
    );
  }
  updateCachedEntity<CachedUser>(queryClient, followeeId, user =>
    isOutdated(user)
      ? addToCount({...user, isFollowing}, 'followerCount', delta)
      : user,
  );
};

export const useSetFollowing = (followeeId: string) => {
  const queryClient = useQueryClient();
  const followerId = useCurrentUser().id;

  return useOptimisticToggle({
    id: `follow:${followeeId}`,
    sendValue: async isFollowing => {
      const sendRequest = isFollowing ? followUser : unfollowUser;
      await sendRequest({path: {userId: followeeId}});
      queryClient.invalidateQueries({queryKey: postKeys.feed('following')});
      // An open list keeps its rows, so that a mistaken tap can be undone.
      queryClient.invalidateQueries({
        queryKey: userKeys.all,
        refetchType: 'none',
      });
    },
    cacheValue: isFollowing =>
      cacheFollow(queryClient, {followerId, followeeId}, isFollowing),
  });
};

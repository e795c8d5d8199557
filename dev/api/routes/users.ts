import {buildProfile} from '../fixtures/users';
import {createNotFoundError, findRecord, toPage} from '../responses';
import type {Routes} from '../types';

export const usersRoutes: Routes = {
  searchUsers: ({records}) => toPage(records.profiles),
  listSuggestedUsers: ({records}) => toPage(records.profiles),
  getProfile: ({path, records}) =>
    findRecord(
      [...records.profiles, buildProfile(records.currentUser)],
      path.userId,
    ),
  getProfileByHandle: ({query, records}) => {
    const profile = records.profiles.find(
      ({handle}) => handle === query.handle,
    );
    if (!profile) {
      throw createNotFoundError(`No profile has handle ${query.handle}.`);
    }
    return profile;
  },
  listFollowers: ({records}) =>
    toPage(records.profiles.filter(profile => profile.isFollower)),
  listFollowees: ({records}) =>
    toPage(records.profiles.filter(profile => profile.isFollowing)),
  followUser: () => undefined,
  unfollowUser: () => undefined,
};

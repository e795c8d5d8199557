import type {UserSummary} from '../services/api/generated/types.gen';
import {useClubMembers} from './useClubMembers';
import {useCurrentUserId} from './useCurrentUser';
import {useUserSearch} from './useUsers';

/** With `clubId`, only that club's members, since a mention there notifies no one else. */
export const useMentionCandidates = (
  searchText: string,
  clubId = '',
): UserSummary[] => {
  const ownId = useCurrentUserId();
  const users = useUserSearch(clubId ? null : searchText);
  const members = useClubMembers(clubId, clubId ? searchText : null);
  const candidates: UserSummary[] | undefined = clubId
    ? members.data?.pages[0]?.items.map(member => member.user)
    : users.data?.pages[0]?.items;

  return candidates?.filter(user => user.id !== ownId) ?? [];
};

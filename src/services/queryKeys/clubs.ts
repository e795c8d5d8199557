import type {ListClubsData, MembershipState} from '../api/generated/types.gen';

export type ClubFilters = Pick<
  NonNullable<ListClubsData['query']>,
  'q' | 'city' | 'format'
>;

export const clubKeys = {
  all: ['clubs'],
  lists: ['clubs', 'list'],
  own: (includeRequested: boolean) => [
    'clubs',
    'list',
    'own',
    includeRequested,
  ],
  discover: (filters: ClubFilters) => ['clubs', 'list', 'discover', filters],
  readingBook: (bookId: string) => ['clubs', 'list', 'readingBook', bookId],
  /** The prefix of every query about one club. */
  club: (clubId: string) => ['clubs', clubId],
  detail: (clubId: string) => ['clubs', clubId, 'detail'],
  members: (clubId: string, searchText: string | null) => [
    'clubs',
    clubId,
    'members',
    searchText,
  ],
  managedMembers: (
    clubId: string,
    state: MembershipState,
    searchText: string,
  ) => ['clubs', clubId, 'managedMembers', state, searchText],
  invitation: (clubId: string) => ['clubs', clubId, 'invitation'],
  invitingClub: (code: string) => ['clubs', 'invitations', code],
};

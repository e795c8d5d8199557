import type {Club, MembershipRole} from '../services/api/generated/types.gen';

type ViewedClub = Pick<Club, 'membership' | 'state'>;

export const isAdminRole = (role?: MembershipRole | null): boolean =>
  role === 'owner' || role === 'admin';

/** No one has a member's access to a club that a moderator removed. */
export const isClubMember = (club: ViewedClub): boolean =>
  club.state === 'visible' && club.membership?.state === 'active';

/** The owner counts as an admin. */
export const isClubAdmin = (club: ViewedClub): boolean =>
  isClubMember(club) && isAdminRole(club.membership?.role);

export const isClubOwner = (club: ViewedClub): boolean =>
  club.membership?.role === 'owner';

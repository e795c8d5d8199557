import type {
  Club,
  Membership,
} from '../../src/services/api/generated/types.gen';
import {
  buildClub,
  buildClubMember,
  buildMembership,
} from '../api/fixtures/clubs';
import {buildEvent} from '../api/fixtures/events';
import {api} from './renderApp';

/** Stores a club in which the signed-in user has `membership`. */
export const storeClub = (
  membership: Partial<Membership> | null,
  overrides: Partial<Club> = {},
): Club => {
  const club = buildClub(overrides);
  club.membership =
    membership &&
    buildMembership({
      clubId: club.id,
      userId: api.records.currentUser.id,
      ...membership,
    });
  api.records.clubs.push(club);
  return club;
};

export const storeClubMember: typeof buildClubMember = (...parameters) => {
  const member = buildClubMember(...parameters);
  api.records.clubMembers.push(member);
  return member;
};

export const storeEvent: typeof buildEvent = overrides => {
  const event = buildEvent(overrides);
  api.records.events.push(event);
  return event;
};

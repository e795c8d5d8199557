import type {MembershipState} from '../../../src/services/api/generated/types.gen';
import {isClubMember} from '../../../src/utils/clubMembership';
import {matchesQuery} from '../../../src/utils/text';
import {buildClub, buildMembership} from '../fixtures/clubs';
import {findRecord, toPage} from '../responses';
import type {RouteContext, Routes} from '../types';

export const INVITATION_CODE = 'KTAP2345';

const setOwnMembership = (
  {records}: RouteContext,
  clubId: string,
  state: MembershipState,
) => {
  const membership = buildMembership({
    clubId,
    userId: records.currentUser.id,
    state,
  });
  findRecord(records.clubs, clubId).membership = membership;
  return membership;
};

const listMembers = (
  {records}: RouteContext,
  clubId: string,
  {state = 'active', q = ''}: {state?: MembershipState; q?: string} = {},
) =>
  toPage(
    records.clubMembers.filter(
      member =>
        member.clubId === clubId &&
        member.state === state &&
        matchesQuery(member.user.displayName, q),
    ),
  );

export const clubsRoutes: Routes = {
  listClubs: ({records}) => toPage(records.clubs),
  listOwnClubs: ({records}) => toPage(records.clubs.filter(isClubMember)),
  getClub: ({path, records}) => findRecord(records.clubs, path.clubId),
  createClub: ({body, records}) => {
    const club = buildClub({
      ...body,
      membership: buildMembership({role: 'owner'}),
    });
    records.clubs.push(club);
    return club;
  },
  updateClub: ({path, body, records}) =>
    Object.assign(findRecord(records.clubs, path.clubId), body),
  deleteClub: ({path, records}) => {
    records.clubs = records.clubs.filter(club => club.id !== path.clubId);
  },

  joinClub: request => setOwnMembership(request, request.path.clubId, 'active'),
  leaveClub: request => {
    setOwnMembership(request, request.path.clubId, 'left');
  },
  listClubMembers: request =>
    listMembers(request, request.path.clubId, request.query),
  listManagedMembers: request =>
    listMembers(request, request.path.clubId, request.query),
  decideJoinRequests: ({body, records}) => {
    const state = body.decision === 'accept' ? 'active' : 'left';
    records.clubMembers
      .filter(member => body.userIds.includes(member.userId))
      .forEach(member => Object.assign(member, {state}));
  },
  updateClubMember: ({path, body, records}) =>
    Object.assign(
      records.clubMembers.find(member => member.userId === path.userId) ??
        buildMembership(path),
      body,
    ),

  getClubInvitation: ({path, records}) => ({
    code:
      records.invitations.find(({clubId}) => clubId === path.clubId)?.id ??
      null,
    url: null,
  }),
  createClubInvitation: ({path, records}) => {
    records.invitations.push({id: INVITATION_CODE, clubId: path.clubId});
    return {code: INVITATION_CODE, url: null};
  },
  revokeClubInvitation: ({path, records}) => {
    records.invitations = records.invitations.filter(
      ({clubId}) => clubId !== path.clubId,
    );
  },
  getInvitingClub: ({path, records}) =>
    findRecord(
      records.clubs,
      findRecord(records.invitations, path.code).clubId,
    ),
  acceptInvitation: request =>
    setOwnMembership(
      request,
      findRecord(request.records.invitations, request.path.code).clubId,
      'active',
    ),
};

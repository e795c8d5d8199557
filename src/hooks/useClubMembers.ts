import {useMutation, useQueryClient} from '@tanstack/react-query';

import {
  decideJoinRequests,
  joinClub,
  leaveClub,
  listClubMembers,
  listManagedMembers,
  updateClubMember,
} from '../services/api/generated/sdk.gen';
import type {
  JoinClubRequest,
  JoinDecisionRequest,
  MembershipState,
  UpdateMemberRequest,
} from '../services/api/generated/types.gen';
import {refreshClubQueries} from '../services/query/clubCache';
import {clubKeys} from '../services/queryKeys/clubs';
import {usePaginatedQuery} from './usePaginatedQuery';

export const useClubMembers = (clubId: string) =>
  usePaginatedQuery({
    queryKey: clubKeys.members(clubId),
    fetchPage: (cursor, signal) =>
      listClubMembers({path: {clubId}, query: {cursor}, signal}),
  });

export const useManagedMembers = (clubId: string, state: MembershipState) =>
  usePaginatedQuery({
    queryKey: clubKeys.managedMembers(clubId, state),
    fetchPage: (cursor, signal) =>
      listManagedMembers({
        path: {clubId},
        query: {cursor, state, limit: 100},
        signal,
      }),
    staleTime: 0,
  });

/** Stays pending until the screens show the result. */
const useMembershipMutation = <Variables = void>(
  clubId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => refreshClubQueries(queryClient, clubId),
  });
};

export const useJoinClub = (clubId: string) =>
  useMembershipMutation(clubId, (body: JoinClubRequest) =>
    joinClub({path: {clubId}, body}),
  );

/** Also withdraws a pending request. */
export const useLeaveClub = (clubId: string) =>
  useMembershipMutation(clubId, () => leaveClub({path: {clubId}}));

export const useDecideJoinRequests = (clubId: string) =>
  useMembershipMutation(clubId, (body: JoinDecisionRequest) =>
    decideJoinRequests({path: {clubId}, body}),
  );

export const useUpdateClubMember = (clubId: string) =>
  useMembershipMutation(
    clubId,
    ({userId, ...body}: UpdateMemberRequest & {userId: string}) =>
      updateClubMember({path: {clubId, userId}, body}),
  );

export const useTransferAndLeaveClub = (clubId: string) =>
  useMembershipMutation(clubId, async (userId: string) => {
    await updateClubMember({path: {clubId, userId}, body: {role: 'owner'}});
    await leaveClub({path: {clubId}});
  });

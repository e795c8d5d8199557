import {
  keepPreviousData,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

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

/** A `searchText` of null disables the query. */
export const useClubMembers = (
  clubId: string,
  searchText: string | null = '',
) =>
  usePaginatedQuery({
    queryKey: clubKeys.members(clubId, searchText),
    fetchPage: (cursor, signal) =>
      listClubMembers({
        path: {clubId},
        query: {q: searchText ?? '', cursor},
        signal,
      }),
    enabled: searchText !== null,
    placeholderData: keepPreviousData,
  });

export const useManagedMembers = (
  clubId: string,
  state: MembershipState,
  searchText = '',
) =>
  usePaginatedQuery({
    queryKey: clubKeys.managedMembers(clubId, state, searchText),
    fetchPage: (cursor, signal) =>
      listManagedMembers({
        path: {clubId},
        query: {q: searchText, cursor, state, limit: 100},
        signal,
      }),
    staleTime: 0,
    placeholderData: keepPreviousData,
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

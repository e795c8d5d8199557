import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  acceptInvitation,
  createClubInvitation,
  getClubInvitation,
  getInvitingClub,
  revokeClubInvitation,
} from '../services/api/generated/sdk.gen';
import type {Club, Invitation} from '../services/api/generated/types.gen';
import {refreshClubQueries} from '../services/query/clubCache';
import {clubKeys} from '../services/queryKeys/clubs';

const NO_INVITATION: Invitation = {code: null, url: null};

export const useClubInvitation = (clubId: string) =>
  useQuery({
    queryKey: clubKeys.invitation(clubId),
    queryFn: async ({signal}) =>
      (await getClubInvitation({path: {clubId}, signal})).data,
    staleTime: 0,
  });

export const useCreateClubInvitation = (clubId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createClubInvitation({path: {clubId}}),
    onSuccess: ({data}) =>
      queryClient.setQueryData(clubKeys.invitation(clubId), data),
  });
};

export const useRevokeClubInvitation = (clubId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeClubInvitation({path: {clubId}}),
    onSuccess: () =>
      queryClient.setQueryData(clubKeys.invitation(clubId), NO_INVITATION),
  });
};

export const useInvitingClub = (code: string) =>
  useQuery({
    queryKey: clubKeys.invitingClub(code),
    queryFn: async ({signal}) =>
      (await getInvitingClub({path: {code}, signal})).data,
    gcTime: 0,
  });

export const useAcceptInvitation = (club: Club, code: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => acceptInvitation({path: {code}}),
    onSuccess: ({data: membership}) => {
      queryClient.setQueryData(clubKeys.detail(club.id), {...club, membership});
      queryClient.setQueryData(clubKeys.invitingClub(code), {
        ...club,
        membership,
      });
      refreshClubQueries(queryClient, club.id);
    },
  });
};

import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  createClub,
  deleteClub,
  getClub,
  listClubs,
  listOwnClubs,
  updateClub,
} from '../services/api/generated/sdk.gen';
import type {
  Club,
  CreateClubRequest,
  UpdateClubRequest,
} from '../services/api/generated/types.gen';
import {
  refreshAllClubQueries,
  refreshClubMembers,
  refreshClubQueries,
} from '../services/query/clubCache';
import {
  findCachedEntity,
  removeCachedItems,
} from '../services/query/entityCache';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {clubKeys, type ClubFilters} from '../services/queryKeys/clubs';
import {useIdempotencyHeaders} from './useIdempotencyHeaders';
import {usePaginatedQuery} from './usePaginatedQuery';
import {useSocketEvent, useSocketReconnect} from './useSocketEvents';

export const useClub = (clubId: string) => {
  const queryClient = useQueryClient();
  return useQuery<Club>({
    queryKey: clubKeys.detail(clubId),
    queryFn: async ({signal}) => (await getClub({path: {clubId}, signal})).data,
    placeholderData: () =>
      findCachedEntity<Club>(queryClient, clubId, 'membership'),
  });
};

/** The clubs in which the user is an active member, and optionally those with a pending request. */
export const useOwnClubs = ({includeRequested = false} = {}) =>
  usePaginatedQuery({
    queryKey: clubKeys.own(includeRequested),
    fetchPage: (cursor, signal) =>
      listOwnClubs({query: {cursor, includeRequested}, signal}),
    ...PERSISTED_QUERY,
  });

export const useDiscoverClubs = (filters: ClubFilters) =>
  usePaginatedQuery({
    queryKey: clubKeys.discover(filters),
    fetchPage: (cursor, signal) =>
      listClubs({query: {...filters, cursor}, signal}),
    placeholderData: keepPreviousData,
  });

export const useCreateClub = () => {
  const queryClient = useQueryClient();
  const headers = useIdempotencyHeaders();
  return useMutation({
    mutationFn: async (body: CreateClubRequest) =>
      (await createClub({body, headers})).data,
    onSuccess: club => {
      queryClient.setQueryData(clubKeys.detail(club.id), club);
      queryClient.invalidateQueries({queryKey: clubKeys.lists});
    },
  });
};

export const useUpdateClub = (clubId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: UpdateClubRequest) =>
      (await updateClub({path: {clubId}, body})).data,
    onSuccess: club => {
      queryClient.setQueryData(clubKeys.detail(clubId), club);
      refreshClubQueries(queryClient, clubId);
    },
  });
};

export const useDeleteClub = (clubId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteClub({path: {clubId}}),
    onSuccess: () => {
      removeCachedItems(
        queryClient,
        item => item.id === clubId,
        clubKeys.lists,
      );
      refreshClubQueries(queryClient, clubId);
    },
  });
};

/** Applies changes that other users make, such as an accepted request or a cancelled event. */
export const useClubUpdates = (): void => {
  const queryClient = useQueryClient();
  useSocketReconnect(() => refreshAllClubQueries(queryClient));
  useSocketEvent('club:changed', ({clubId}) =>
    refreshClubQueries(queryClient, clubId),
  );
  useSocketEvent('members:changed', ({clubId}) =>
    refreshClubMembers(queryClient, clubId),
  );
};

export const useRefreshClub = (clubId: string) => {
  const queryClient = useQueryClient();
  return () => refreshClubQueries(queryClient, clubId);
};

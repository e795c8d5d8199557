import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';

import type {RouteParams} from '../navigation/routes';
import {isRetryableError} from '../services/api/ApiError';
import {
  createClubVideoTicket,
  createEventVideoTicket,
  getClubCall,
  startClubCall,
} from '../services/api/generated/sdk.gen';
import {videoKeys} from '../services/queryKeys/video';
import {buildPageUrl, type PageOptions} from '../services/videoRoomProtocol';
import {useSocketEvent} from './useSocketEvents';

const PARTICIPANT_COUNT_INTERVAL_MS = 15_000;
export const REJOIN_RETRY_DELAY_MS = 2000;

/** The club's ad-hoc call. Only members may read it. */
export const useClubCall = (clubId: string, enabled = true) => {
  const queryClient = useQueryClient();
  useSocketEvent('call:changed', call =>
    queryClient.setQueryData(videoKeys.clubCall(call.clubId), call),
  );

  return useQuery({
    queryKey: videoKeys.clubCall(clubId),
    queryFn: async ({signal}) =>
      (await getClubCall({path: {clubId}, signal})).data,
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.data?.isActive && PARTICIPANT_COUNT_INTERVAL_MS,
    enabled,
  });
};

export const useStartClubCall = (clubId: string) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => (await startClubCall({path: {clubId}})).data,
    onSuccess: call =>
      queryClient.setQueryData(videoKeys.clubCall(clubId), call),
  });
};

/** Requests one single-use ticket per mount. A rejoin retries until the server answers. */
export const useRoomPageUrl = (
  room: RouteParams['VideoRoom'],
  options: Omit<PageOptions, 'ticket'>,
) =>
  useQuery({
    queryKey: videoKeys.pageUrl(useId()),
    queryFn: async ({signal}) => {
      const {data} = await ('eventId' in room
        ? createEventVideoTicket({path: room, signal})
        : createClubVideoTicket({path: room, signal}));
      return buildPageUrl(data.roomUrl, {...options, ticket: data.ticket});
    },
    staleTime: 'static',
    gcTime: 0,
    retry: (_retryCount, error) => options.isRejoin && isRetryableError(error),
    retryDelay: REJOIN_RETRY_DELAY_MS,
  });

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useSocket} from '../context/SocketContext';
import {muteChannel, unmuteChannel} from '../services/api/generated/sdk.gen';
import type {Channel} from '../services/api/generated/types.gen';
import {
  addOlderMessages,
  getFirstSequence,
} from '../services/chat/channelUpdates';
import {updateCachedChannel} from '../services/chat/chatCache';
import {extendHistory, loadChannel} from '../services/chat/loadChannel';
import {cacheChannelStatus} from '../services/chat/unreadCache';
import {chatKeys} from '../services/queryKeys/chat';
import {useIsSocketConnected} from './useSocketEvents';

/** An event can be lost while the socket stays open, as during a Redis restart. */
const IDLE_RELOAD_INTERVAL_MS = 60_000;

/** An open chat. It is always stale, so each reconnect reloads it. */
export const useChannel = (name: string) => {
  const socket = useSocket();

  return useQuery({
    queryKey: chatKeys.channel(name),
    queryFn: ({client, queryKey}) => {
      const cached = client.getQueryData<Channel>(queryKey);
      return loadChannel(socket, name, cached?.items[0]?.sequence);
    },
    enabled: useIsSocketConnected(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: IDLE_RELOAD_INTERVAL_MS,
    // It compares by index, so a prepended page would copy every message.
    structuralSharing: false,
  });
};

/** `mutate(count)` loads `count` older messages. */
export const useOlderMessages = (channel: Channel) => {
  const socket = useSocket();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (count: number) =>
      extendHistory(socket, channel, getFirstSequence(channel) - count),
    onSuccess: history =>
      updateCachedChannel(queryClient, channel.channel, cached =>
        addOlderMessages(cached, history),
      ),
    meta: {handledErrorCodes: 'all'},
  });
};

export const useSetChannelMuted = (channelId: string) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (isMuted: boolean) =>
      isMuted
        ? muteChannel({path: {channelId}})
        : unmuteChannel({path: {channelId}}),
    onSuccess: ({data}) => cacheChannelStatus(queryClient, data),
  });
};

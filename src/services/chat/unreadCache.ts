/** A club's count changes in the cache, so that a message does not make every member refetch. */

import type {QueryClient} from '@tanstack/react-query';

import type {
  ChannelStatus,
  ChatUnreadCounts,
  Message,
} from '../api/generated/types.gen';
import {chatKeys} from '../queryKeys/chat';
import {isClubChannel} from './channels';
import {updateCachedChannel} from './chatCache';

export const findChannelStatus = (
  counts: ChatUnreadCounts | undefined,
  channel: string,
): ChannelStatus | undefined =>
  counts?.channels.find(status => status.channel === channel);

/** Refetches the counts, and the conversations unless `channel` is a club's. */
export const refetchUnreadCounts = (
  queryClient: QueryClient,
  channel = '',
): void => {
  queryClient.invalidateQueries({queryKey: chatKeys.unreadCounts});
  if (!isClubChannel(channel)) {
    queryClient.invalidateQueries({queryKey: chatKeys.conversations});
  }
};

const cacheUnreadCount = (queryClient: QueryClient, status: ChannelStatus) => {
  const queryKey = chatKeys.unreadCounts;
  if (!isClubChannel(status.channel) || queryClient.isFetching({queryKey})) {
    refetchUnreadCounts(queryClient, status.channel);
    return;
  }
  queryClient.setQueryData<ChatUnreadCounts>(
    queryKey,
    counts =>
      counts && {
        ...counts,
        channels: [
          ...counts.channels.filter(({channel}) => channel !== status.channel),
          status,
        ],
      },
  );
};

export const cacheChannelStatus = (
  queryClient: QueryClient,
  status: ChannelStatus,
): void => {
  cacheUnreadCount(queryClient, status);
  updateCachedChannel(queryClient, status.channel, channel => ({
    ...channel,
    isMuted: status.isMuted,
    lastReadSequence: status.lastReadSequence,
  }));
};

export const countNewMessage = (
  queryClient: QueryClient,
  message: Message,
  viewerId: string,
): void => {
  const status = findChannelStatus(
    queryClient.getQueryData(chatKeys.unreadCounts),
    message.channel,
  );
  if (status?.lastSequence !== message.sequence - 1) {
    refetchUnreadCounts(queryClient, message.channel);
    return;
  }
  cacheUnreadCount(queryClient, {
    ...status,
    lastSequence: message.sequence,
    unreadCount: status.unreadCount + (message.senderId === viewerId ? 0 : 1),
  });
};

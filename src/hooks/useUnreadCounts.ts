import {useQuery} from '@tanstack/react-query';

import {getChatUnreadCounts} from '../services/api/generated/sdk.gen';
import type {
  ChannelStatus,
  ChatUnreadCounts,
} from '../services/api/generated/types.gen';
import {isClubChannel} from '../services/chat/channels';
import {findChannelStatus} from '../services/chat/unreadCache';
import {chatKeys} from '../services/queryKeys/chat';

const useUnreadCounts = <Selection>(
  select: (counts: ChatUnreadCounts) => Selection,
): Selection | undefined =>
  useQuery({
    queryKey: chatKeys.unreadCounts,
    queryFn: async ({signal}) => (await getChatUnreadCounts({signal})).data,
    select,
  }).data;

const sumUnmutedCounts = (statuses: ChannelStatus[]): number =>
  statuses
    .filter(status => !status.isMuted)
    .reduce((total, status) => total + status.unreadCount, 0);

/** Unread direct messages, plus one for each request. */
export const useUnreadConversationCount = (): number =>
  useUnreadCounts(
    ({channels, requestCount}) =>
      requestCount +
      sumUnmutedCounts(channels.filter(({channel}) => !isClubChannel(channel))),
  ) ?? 0;

export const useUnreadClubCount = (): number =>
  useUnreadCounts(({channels}) =>
    sumUnmutedCounts(channels.filter(({channel}) => isClubChannel(channel))),
  ) ?? 0;

export const useMessageRequestCount = (): number =>
  useUnreadCounts(({requestCount}) => requestCount) ?? 0;

/** May be undefined for a channel without unread messages. */
export const useChannelStatus = (channel: string): ChannelStatus | undefined =>
  useUnreadCounts(counts => findChannelStatus(counts, channel));

import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../context/ServicesContext';
import {useSocket} from '../context/SocketContext';
import {cacheNewMessage, reloadMessage} from '../services/chat/chatCache';
import {
  cacheChannelStatus,
  countNewMessage,
  refetchUnreadCounts,
} from '../services/chat/unreadCache';
import {chatKeys} from '../services/queryKeys/chat';
import {removePendingMessage} from '../stores/chatStore';
import {useCurrentUser} from './useCurrentUser';
import {useIsSocketConnected, useSocketEvent} from './useSocketEvents';

/** Applies live chat events to open chats, the conversation list and the badges. */
export const useChatEvents = (): void => {
  const queryClient = useQueryClient();
  const {photos} = useServices();
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const viewer = useCurrentUser();

  useEffect(() => {
    if (isConnected) {
      refetchUnreadCounts(queryClient);
    }
  }, [isConnected, queryClient]);

  useSocketEvent('message:new', message => {
    cacheNewMessage(queryClient, message);
    countNewMessage(queryClient, message, viewer.id);
    // The event confirms an own message also when its acknowledgement times out.
    if (message.senderId === viewer.id) {
      removePendingMessage(message.clientMessageId, photos);
    }
    // A broadcast book lacks the viewer's shelf entry.
    if (message.book) {
      const {channel, id: messageId} = message;
      reloadMessage(queryClient, socket, {channel, messageId});
    }
  });

  useSocketEvent('message:changed', change => {
    reloadMessage(queryClient, socket, change);
    if (change.affectsUnreadCount) {
      refetchUnreadCounts(queryClient, change.channel);
    }
  });

  useSocketEvent('channel:status', status =>
    cacheChannelStatus(queryClient, status),
  );

  // Leaving a club removes its messages from the badges.
  useSocketEvent('club:changed', () =>
    queryClient.invalidateQueries({queryKey: chatKeys.unreadCounts}),
  );
};

import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useSocket} from '../context/SocketContext';
import {cacheNewMessage, reloadMessage} from '../services/chat/chatCache';
import {
  cacheChannelStatus,
  countNewMessage,
  refetchUnreadCounts,
} from '../services/chat/unreadCache';
import {chatKeys} from '../services/queryKeys/chat';
import {useCurrentUser} from './useCurrentUser';
import {useIsSocketConnected, useSocketEvent} from './useSocketEvents';

/** Applies live chat events to open chats, the conversation list and the badges. */
export const useChatEvents = (): void => {
  const queryClient = useQueryClient();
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

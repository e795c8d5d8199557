import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useSocket} from '../context/SocketContext';
import {
  listBlockedMessages,
  listMessageReactions,
} from '../services/api/generated/sdk.gen';
import type {
  Message,
  MessageRequest,
  ReactionKind,
} from '../services/api/generated/types.gen';
import {
  replaceMessage,
  replaceOwnReaction,
} from '../services/chat/channelUpdates';
import {reloadMessage, updateCachedChannel} from '../services/chat/chatCache';
import {chatKeys} from '../services/queryKeys/chat';
import {emitWithAck} from '../services/socket/socket';
import {usePaginatedQuery} from './usePaginatedQuery';

/** The mutations of one sent message. Each one reloads it when it succeeds. */
export const useMessageMutations = (message: Message) => {
  const socket = useSocket();
  const queryClient = useQueryClient();
  const request: MessageRequest = {
    channel: message.channel,
    messageId: message.id,
  };

  const reload = () => reloadMessage(queryClient, socket, request);
  const cacheReactions = (reactions: Message['reactions']) => {
    updateCachedChannel(queryClient, message.channel, channel =>
      replaceMessage(channel, {...message, reactions}),
    );
  };

  return {
    reaction: useMutation({
      mutationFn: (kind: ReactionKind | null) =>
        emitWithAck(socket, 'message:react', {...request, kind}),
      onMutate: kind => {
        cacheReactions(replaceOwnReaction(message.reactions, kind));
        return message.reactions;
      },
      onError: (_error, _kind, previousReactions = []) =>
        cacheReactions(previousReactions),
      onSuccess: reload,
    }),
    pin: useMutation({
      mutationFn: (isPinned: boolean) =>
        emitWithAck(socket, 'message:pin', {...request, isPinned}),
      onSuccess: reload,
    }),
    deletion: useMutation({
      mutationFn: () => emitWithAck(socket, 'message:delete', request),
      onSuccess: () => {
        queryClient.invalidateQueries({queryKey: chatKeys.allBlockedMessages});
        return reload();
      },
    }),
  };
};

export const useMessageReactions = (messageId: string) =>
  usePaginatedQuery({
    queryKey: chatKeys.reactions(messageId),
    fetchPage: (cursor, signal) =>
      listMessageReactions({path: {messageId}, query: {cursor}, signal}),
    gcTime: 0,
  });

export const useBlockedMessages = (channelId: string) =>
  usePaginatedQuery({
    queryKey: chatKeys.blockedMessages(channelId),
    fetchPage: (cursor, signal) =>
      listBlockedMessages({path: {channelId}, query: {cursor}, signal}),
    gcTime: 0,
  });

import type {QueryClient} from '@tanstack/react-query';
import type {Socket} from 'socket.io-client';

import {hasErrorCode} from '../api/ApiError';
import type {
  Channel,
  Message,
  MessageRequest,
} from '../api/generated/types.gen';
import {chatKeys} from '../queryKeys/chat';
import {emitWithAck} from '../socket/socket';
import {addMessage, removeMessage, replaceMessage} from './channelUpdates';

/** Drops everything that chat has cached, as a new block requires. */
export const resetChatCache = (queryClient: QueryClient): Promise<void> =>
  queryClient.resetQueries({queryKey: chatKeys.all});

/** Joins a running load instead of restarting it. */
export const reloadChannel = (
  queryClient: QueryClient,
  name: string,
): Promise<void> =>
  queryClient.refetchQueries(
    {queryKey: chatKeys.channel(name)},
    {cancelRefetch: false},
  );

/** Does nothing unless the chat is open. */
export const updateCachedChannel = async (
  queryClient: QueryClient,
  name: string,
  update: (channel: Channel) => Channel,
): Promise<void> => {
  const queryKey = chatKeys.channel(name);
  const applyUpdate = () =>
    queryClient.setQueryData<Channel>(
      queryKey,
      channel => channel && update(channel),
    );

  applyUpdate();
  // A running load may end with data that is older than the update.
  if (queryClient.isFetching({queryKey})) {
    await reloadChannel(queryClient, name);
    applyUpdate();
  }
};

export const reloadMessage = async (
  queryClient: QueryClient,
  socket: Socket,
  {channel: name, messageId}: MessageRequest,
): Promise<void> => {
  if (!queryClient.getQueryState(chatKeys.channel(name))) {
    return;
  }
  try {
    const message = await emitWithAck(socket, 'message:get', {
      channel: name,
      messageId,
    });
    await updateCachedChannel(queryClient, name, channel =>
      replaceMessage(channel, message),
    );
  } catch (error) {
    await (hasErrorCode(error, 'not_found')
      ? updateCachedChannel(queryClient, name, channel =>
          removeMessage(channel, messageId),
        )
      : reloadChannel(queryClient, name));
  }
};

export const cacheNewMessage = (
  queryClient: QueryClient,
  message: Message,
): void => {
  const cached = queryClient.getQueryData<Channel>(
    chatKeys.channel(message.channel),
  );
  updateCachedChannel(queryClient, message.channel, channel =>
    addMessage(channel, message),
  );

  const hasSequenceGap = cached && message.sequence > cached.lastSequence + 1;
  if (hasSequenceGap) {
    reloadChannel(queryClient, message.channel);
  }
};

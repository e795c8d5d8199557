import {useEffect} from 'react';
import type {Socket} from 'socket.io-client';

import {useSocket} from '../context/SocketContext';
import {isChannelAccessError} from '../services/chat/channels';
import {
  hasDraftContent,
  serializeSendError,
} from '../services/chat/messageDraft';
import {emitWithAck} from '../services/socket/socket';
import {enqueueMessageDraft, useChatStore} from '../stores/chatStore';
import {useIsSocketConnected, useSocketEvent} from './useSocketEvents';

const recoverDraft = async (socket: Socket, channel: string) => {
  try {
    await emitWithAck(socket, 'message:history', {channel, limit: 1});
  } catch (error) {
    // After any other error, the next connection repeats the check.
    if (isChannelAccessError(error)) {
      enqueueMessageDraft(channel, serializeSendError(error));
    }
  }
};

const recoverDrafts = (socket: Socket): void =>
  Object.entries(useChatStore.getState().drafts)
    .filter(([, draft]) => hasDraftContent(draft))
    .forEach(([channel]) => recoverDraft(socket, channel));

/** Turns the draft of a chat that the user can no longer open into a failed message. */
export const useDraftRecovery = (): void => {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();

  useEffect(() => {
    if (isConnected) {
      recoverDrafts(socket);
    }
  }, [isConnected, socket]);

  useSocketEvent('block:changed', () => recoverDrafts(socket));
  useSocketEvent('club:changed', () => recoverDrafts(socket));
};

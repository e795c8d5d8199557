import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Socket} from 'socket.io-client';

import {useServices} from '../context/ServicesContext';
import {useSocket} from '../context/SocketContext';
import {ApiError, NETWORK_ERROR_CODE} from '../services/api/ApiError';
import {uploadPhoto} from '../services/api/uploadPhoto';
import {cacheNewMessage, reloadChannel} from '../services/chat/chatCache';
import {
  buildSendRequest,
  serializeSendError,
  type PendingMessage,
} from '../services/chat/messageDraft';
import type {DeviceServices} from '../services/device/DeviceServices';
import {emitWithAck} from '../services/socket/socket';
import {
  removePendingMessage,
  retryPendingMessage,
  updatePendingMessage,
  useChatStore,
} from '../stores/chatStore';
import {handleSessionError} from '../stores/sessionStore';

type Dependencies = {
  services: DeviceServices;
  socket: Socket;
  queryClient: QueryClient;
};

const sendMessage = async (
  pending: PendingMessage,
  {services, socket, queryClient}: Dependencies,
) => {
  // A restart must find the client id under which the server stores the message.
  await useChatStore.save({});
  const photo =
    pending.photo && (await uploadPhoto(services.files, pending.photo));
  const isDiscarded = !useChatStore
    .getState()
    .pendingMessages.includes(pending);
  if (!isDiscarded) {
    const request = buildSendRequest(pending, photo?.key);
    const message = await emitWithAck(socket, 'message:send', request);
    cacheNewMessage(queryClient, message);
    await removePendingMessage(pending.clientMessageId, services.photos);
  }
};

const recordFailure = (
  pending: PendingMessage,
  cause: unknown,
  {services, queryClient}: Dependencies,
) => {
  const error = serializeSendError(cause);
  updatePendingMessage(pending.clientMessageId, {error});
  handleSessionError(services, new ApiError(error));
  // Shows whether the message arrived after all, or the user has lost access.
  reloadChannel(queryClient, pending.channel);
};

/** Sends queued messages one at a time, until the returned function is called. */
const startMessageDelivery = (dependencies: Dependencies): (() => void) => {
  const {socket} = dependencies;
  let isSending = false;

  const sendNextMessage = async () => {
    const pending = useChatStore
      .getState()
      .pendingMessages.find(({error}) => !error);
    if (!pending || isSending || !socket.connected) {
      return;
    }
    isSending = true;
    await sendMessage(pending, dependencies).catch(error =>
      recordFailure(pending, error, dependencies),
    );
    isSending = false;
    sendNextMessage();
  };

  const handleConnect = () => {
    useChatStore
      .getState()
      .pendingMessages.filter(({error}) => error?.code === NETWORK_ERROR_CODE)
      .forEach(retryPendingMessage);
    sendNextMessage();
  };

  socket.on('connect', handleConnect);
  const unsubscribe = useChatStore.subscribe(sendNextMessage);
  sendNextMessage();

  return () => {
    socket.off('connect', handleConnect);
    unsubscribe();
  };
};

export const useMessageDelivery = (): void => {
  const services = useServices();
  const socket = useSocket();
  const queryClient = useQueryClient();

  useEffect(
    () => startMessageDelivery({services, socket, queryClient}),
    [services, socket, queryClient],
  );
};

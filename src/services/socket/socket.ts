import {io, type Socket} from 'socket.io-client';

import {
  ApiError,
  createNetworkError,
  type ApiErrorDetails,
} from '../api/ApiError';
import type {
  ClientEventResults,
  ClientEvents,
  ServerEvents,
} from '../api/generated/types.gen';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type Acknowledgement<Data> =
  {data: Data} | {error: Omit<ApiErrorDetails, 'status'>};

export const createSocket = (
  apiUrl: string,
  getToken: () => string | null,
): Socket =>
  io(apiUrl, {
    transports: ['websocket'],
    auth: sendCredentials => sendCredentials({token: getToken()}),
    autoConnect: false,
    forceNew: true,
  });

/** Returns the function that unsubscribes `handler`. */
export const subscribeToEvent = <Name extends keyof ServerEvents>(
  socket: Socket,
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): (() => void) => {
  socket.on<string>(name, handler);
  return () => socket.off<string>(name, handler);
};

/** Emits an unacknowledged event, or drops it while disconnected. */
export const emitEvent = <Name extends keyof ClientEvents>(
  socket: Socket,
  name: Name,
  payload: ClientEvents[Name],
): void => {
  if (socket.connected) {
    socket.emit<string>(name, payload);
  }
};

/** Resolves with the server's result, or rejects with an ApiError. */
export const emitWithAck = async <
  Name extends keyof ClientEvents & keyof ClientEventResults,
>(
  socket: Socket,
  name: Name,
  payload: ClientEvents[Name],
): Promise<ClientEventResults[Name]> => {
  const acknowledgement: Acknowledgement<ClientEventResults[Name]> =
    await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(name, payload)
      .catch((error: Error) => {
        throw createNetworkError(`${name}: ${error.message}`);
      });

  if ('error' in acknowledgement) {
    throw new ApiError({status: 0, ...acknowledgement.error});
  }
  return acknowledgement.data;
};

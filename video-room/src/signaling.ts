import {io, type Socket} from 'socket.io-client';

import {ApiError, createNetworkError} from '../../src/services/api/ApiError';
import type {
  ErrorBody,
  VideoClientEventResults,
  VideoClientEvents,
  VideoServerEvents,
} from '../../src/services/api/generated/types.gen';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

type Result<Name> = Name extends keyof VideoClientEventResults
  ? VideoClientEventResults[Name]
  : null;

export type SignalingSocket = Socket<{
  [Name in keyof VideoServerEvents]: (payload: VideoServerEvents[Name]) => void;
}>;

/** Redeems `ticket`. A ticket is single-use, so the socket never reconnects. */
export const connectSignaling = (ticket: string): Promise<SignalingSocket> =>
  new Promise((resolve, reject) => {
    const socket: SignalingSocket = io('/video', {
      transports: ['websocket'],
      reconnection: false,
      auth: {ticket},
    });
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', ({message}) =>
      // A socket stays active after a transport failure, but not after a refusal.
      reject(
        socket.active
          ? createNetworkError(message)
          : new ApiError({status: 0, code: 'video_ticket_invalid', message}),
      ),
    );
  });

/** Emits `name` and returns the acknowledged result. Every failure is an `ApiError`. */
export const sendRequest = async <Name extends keyof VideoClientEvents>(
  socket: Socket,
  name: Name,
  payload: VideoClientEvents[Name],
): Promise<Result<Name>> => {
  const acknowledgement: {data: Result<Name>} | {error: ErrorBody} =
    await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(name, payload)
      .catch((error: Error) => {
        throw createNetworkError(error.message);
      });
  if ('error' in acknowledgement) {
    throw new ApiError({status: 0, ...acknowledgement.error});
  }
  return acknowledgement.data;
};

import type {PushMessage} from '../api/generated/types.gen';

export type PushMessageHandler = (message: PushMessage) => void;

export type PushService = {
  /** Returns the token for `POST /devices`. It is stable for this installation. */
  register(): Promise<string>;
  /** Returns the function that unsubscribes `handler`. */
  onMessage(handler: PushMessageHandler): () => void;
};

/** The part of the Socket.IO client that push delivery uses. */
export type PushSocket = {
  on(event: 'push:message', handler: PushMessageHandler): unknown;
  off(event: 'push:message', handler: PushMessageHandler): unknown;
};

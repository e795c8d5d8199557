import type {Page, WebSocketRoute} from '@playwright/test';

import type {
  Message,
  SendMessageRequest,
} from '../../src/services/api/generated/types.gen';
import {createSocket, emitWithAck} from '../../src/services/socket/socket';
import {API_URL} from './stack';
import type {TestUser} from './users';

/** Sends one message for each of `texts` as `user`, without a browser. */
export const sendMessages = async (
  user: TestUser,
  channel: string,
  texts: string[],
  fields: Partial<SendMessageRequest> = {},
): Promise<Message[]> => {
  const socket = createSocket(API_URL, () => user.token).connect();
  const messages: Message[] = [];
  try {
    for (const text of texts) {
      const request = {...fields, channel, text};
      messages.push(await emitWithAck(socket, 'message:send', request));
    }
    return messages;
  } finally {
    socket.disconnect();
  }
};

/** Returns the frame to forward, or null to drop it. */
type FrameFilter = (frame: string, app: WebSocketRoute) => string | null;

const forwardFrame: FrameFilter = frame => frame;

/** Filters the Socket.IO frames of `page`. Call it before the app starts. */
export const interceptSocket = (
  page: Page,
  {toServer = forwardFrame, toApp = forwardFrame},
): Promise<void> =>
  page.routeWebSocket(/socket\.io/, app => {
    const server = app.connectToServer();
    const relayFrames = (
      source: WebSocketRoute,
      target: WebSocketRoute,
      filter: FrameFilter,
    ) =>
      source.onMessage(message => {
        const frame = filter(String(message), app);
        if (frame !== null) {
          target.send(frame);
        }
      });
    relayFrames(app, server, toServer);
    relayFrames(server, app, toApp);
  });

import {v4 as generateUuid} from 'uuid';

import type {PushService, PushSocket} from './push';
import type {KeyValueStorage} from './storage';

const INSTALLATION_TOKEN_KEY = 'derkenar:installation-token:v1';

/** Receives pushes over the app's own socket, so none arrives while the app is closed. */
export const createSocketPushService = (
  socket: PushSocket,
  storage: KeyValueStorage,
): PushService => ({
  async register() {
    const storedToken = await storage.getItem(INSTALLATION_TOKEN_KEY);
    if (storedToken !== null) {
      return storedToken;
    }
    const token = generateUuid();
    await storage.setItem(INSTALLATION_TOKEN_KEY, token);
    return token;
  },

  onMessage(handler) {
    socket.on('push:message', handler);
    return () => {
      socket.off('push:message', handler);
    };
  },
});

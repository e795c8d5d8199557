import {focusManager, onlineManager} from '@tanstack/react-query';
import type {Socket} from 'socket.io-client';

import {getBackoffDelayMs} from '../../utils/backoff';

/**
 * Keeps `socket` connected while the device is online, until the returned
 * function is called. Socket.IO retries a lost transport by itself, but not a
 * connection that the server closed or refused: that calls `onRefused`.
 */
export const maintainConnection = (
  socket: Socket,
  onRefused: () => void,
): (() => void) => {
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const syncConnection = () => {
    clearTimeout(retryTimer);
    if (!onlineManager.isOnline()) {
      socket.disconnect();
    } else if (!socket.connected) {
      // Disconnecting first cancels the delay of Socket.IO's own retry.
      socket.disconnect().connect();
    }
  };

  const handleFailure = (reason: Socket.DisconnectReason | Error) => {
    if (!socket.active && reason !== 'io client disconnect') {
      onRefused();
      retryTimer = setTimeout(syncConnection, getBackoffDelayMs(retryCount));
      retryCount += 1;
    }
  };

  const resetBackoff = () => {
    retryCount = 0;
  };

  socket.on('connect', resetBackoff);
  socket.on('disconnect', handleFailure);
  socket.on('connect_error', handleFailure);
  const unsubscribeOnline = onlineManager.subscribe(syncConnection);
  const unsubscribeFocus = focusManager.subscribe(isFocused => {
    if (isFocused) {
      syncConnection();
    }
  });
  syncConnection();

  return () => {
    clearTimeout(retryTimer);
    unsubscribeOnline();
    unsubscribeFocus();
    socket.off('connect', resetBackoff);
    socket.off('disconnect', handleFailure);
    socket.off('connect_error', handleFailure);
    socket.disconnect();
  };
};

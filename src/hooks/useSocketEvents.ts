import {useCallback, useEffect, useSyncExternalStore} from 'react';

import {useSocket} from '../context/SocketContext';
import type {ServerEvents} from '../services/api/generated/types.gen';
import {subscribeToEvent} from '../services/socket/socket';
import {useLatestRef} from './useLatestRef';

/** Calls the latest `handler` for each event while the component is mounted. */
export const useSocketEvent = <Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void => {
  const socket = useSocket();
  const handlerRef = useLatestRef(handler);

  useEffect(
    () =>
      subscribeToEvent(socket, name, payload => handlerRef.current(payload)),
    [socket, name, handlerRef],
  );
};

/** The server replays no missed event: refetch when this turns true. */
export const useIsSocketConnected = (): boolean => {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );

  return useSyncExternalStore(subscribe, () => socket.connected);
};

/** Calls the latest `handler` on each connection that follows a lost one. */
export const useSocketReconnect = (handler: () => void): void => {
  const socket = useSocket();
  const handlerRef = useLatestRef(handler);

  useEffect(() => {
    const handleReconnect = () => handlerRef.current();
    const handleDisconnect = () => socket.once('connect', handleReconnect);
    socket.on('disconnect', handleDisconnect);
    return () => {
      socket
        .off('disconnect', handleDisconnect)
        .off('connect', handleReconnect);
    };
  }, [socket, handlerRef]);
};

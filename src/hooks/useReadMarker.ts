import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';

import {useSocket} from '../context/SocketContext';
import type {Channel} from '../services/api/generated/types.gen';
import {emitEvent} from '../services/socket/socket';
import {useIsSocketConnected} from './useSocketEvents';

/** Marks the channel as read while it is on screen. `channel:status` confirms it. */
export const useReadMarker = ({
  channel,
  lastSequence,
  lastReadSequence,
}: Channel): void => {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const shouldAdvance =
    isConnected &&
    isScreenFocused &&
    isAppActive &&
    lastSequence > lastReadSequence;

  useEffect(() => {
    if (shouldAdvance) {
      emitEvent(socket, 'channel:read', {channel, sequence: lastSequence});
    }
  }, [shouldAdvance, socket, channel, lastSequence]);
};

import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {Platform} from 'react-native';

import {useServices} from '../context/ServicesContext';
import {useSocket} from '../context/SocketContext';
import {isRetryableError} from '../services/api/ApiError';
import {registerDevice} from '../services/api/generated/sdk.gen';
import type {PushMessageHandler} from '../services/device/push';
import {useLatestRef} from './useLatestRef';
import {useIsSocketConnected} from './useSocketEvents';

/** Registers this device for push and calls `onMessage` with each message. */
export const usePush = (onMessage: PushMessageHandler): void => {
  const services = useServices();
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const onMessageRef = useLatestRef(onMessage);
  const pushService = useMemo(
    () => services.createPushService(socket),
    [services, socket],
  );
  // A failure shows no toast, since each connection registers again.
  const {mutate: sendRegistration} = useMutation({
    mutationFn: async () => {
      const token = await pushService.register();
      await registerDevice({body: {token, platform: Platform.OS}});
    },
    retry: (retryCount, error) =>
      socket.connected && retryCount < 3 && isRetryableError(error),
    meta: {handledErrorCodes: 'all'},
  });

  useEffect(() => {
    if (isConnected) {
      sendRegistration();
    }
  }, [isConnected, sendRegistration]);

  useEffect(
    () => pushService.onMessage(message => onMessageRef.current(message)),
    [pushService, onMessageRef],
  );
};

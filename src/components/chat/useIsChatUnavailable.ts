import {useEffect, useState} from 'react';

import {useIsSocketConnected} from '../../hooks/useSocketEvents';

/** The socket needs a moment to connect on every start and return to the foreground. */
const CONNECTION_GRACE_PERIOD_MS = 700;

export const useIsChatUnavailable = (): boolean => {
  const isConnected = useIsSocketConnected();
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    if (isConnected) {
      setIsUnavailable(false);
      return;
    }
    const timer = setTimeout(
      () => setIsUnavailable(true),
      CONNECTION_GRACE_PERIOD_MS,
    );
    return () => clearTimeout(timer);
  }, [isConnected]);

  return isUnavailable;
};

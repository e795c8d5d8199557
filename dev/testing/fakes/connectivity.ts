import type {ConnectivityService} from '../../../src/services/device/connectivity';

export const createFakeConnectivity = (
  isInitiallyOnline: boolean,
): ConnectivityService & {setOnline(isOnline: boolean): void} => {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
};

import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import type {ConnectivityService} from '../services/device/connectivity';

// Either field is null until it is determined, which must not show as offline.
const isOnline = (state: NetInfoState) =>
  state.isConnected !== false && state.isInternetReachable !== false;

export const createConnectivity = (apiUrl: string): ConnectivityService => {
  // NetInfo's default URL is Google's, and Android's own check fails on a LAN
  // that reaches the server but not the internet.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
  };
};

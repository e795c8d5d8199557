import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState, Platform, type AppStateStatus} from 'react-native';

import type {ConnectivityService} from '../services/device/connectivity';

// Either field is null until it is determined, which must not show as offline.
const isOnline = (state: NetInfoState) =>
  state.isConnected !== false && state.isInternetReachable !== false;

// iOS sends no event for a network change that happens in the background.
const refreshOnForeground = (appState: AppStateStatus) => {
  if (Platform.OS === 'ios' && appState === 'active') {
    NetInfo.refresh();
  }
};

export const createConnectivity = (apiUrl: string): ConnectivityService => {
  // NetInfo's default URL is Google's, and Android's own check ignores our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(isOnline(state)),
      );
      const appStateSubscription = AppState.addEventListener(
        'change',
        refreshOnForeground,
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
};

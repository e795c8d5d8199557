import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import axios from 'axios';
import {AppState, Platform, type AppStateStatus} from 'react-native';

import type {ConnectivityService} from '../services/device/connectivity';

const HEALTH_CHECK_TIMEOUT_MS = 3000;

const checkIsOnline = async (
  {isConnected, isInternetReachable}: NetInfoState,
  healthUrl: string,
): Promise<boolean> => {
  // Either field is null until it is determined, which must not show as offline.
  if (isConnected === false) {
    return false;
  }
  if (isInternetReachable !== false) {
    return true;
  }
  // NetInfo also forwards Android's own result, which is false on a network that
  // reaches our server but not Google's.
  return axios.head(healthUrl, {timeout: HEALTH_CHECK_TIMEOUT_MS}).then(
    () => true,
    () => false,
  );
};

// iOS sends no event for a network change that happens in the background.
const refreshOnForeground = (appState: AppStateStatus) => {
  if (Platform.OS === 'ios' && appState === 'active') {
    NetInfo.refresh();
  }
};

export const createConnectivity = (apiUrl: string): ConnectivityService => {
  const healthUrl = `${apiUrl}/health`;
  // By default NetInfo polls a Google URL on iOS and nothing on Android.
  NetInfo.configure({reachabilityUrl: healthUrl, useNativeReachability: false});

  return {
    subscribe(listener) {
      let latestState: NetInfoState | null = null;
      const unsubscribe = NetInfo.addEventListener(async state => {
        latestState = state;
        const isOnline = await checkIsOnline(state, healthUrl);
        if (state === latestState) {
          listener(isOnline);
        }
      });
      const appStateSubscription = AppState.addEventListener(
        'change',
        refreshOnForeground,
      );
      return () => {
        latestState = null;
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
};

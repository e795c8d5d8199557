import {focusManager, onlineManager} from '@tanstack/react-query';
import i18next from 'i18next';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {configureApiClient} from '../services/api/apiClient';
import type {DeviceServices} from '../services/device/DeviceServices';
import {usePreferencesStore} from '../stores/preferencesStore';
import {
  getToken,
  handleSessionError,
  restoreSession,
  revokeSignedOutToken,
} from '../stores/sessionStore';

const subscribeToAppState = (setFocused: (isFocused: boolean) => void) => {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
};

const startApp = async (services: DeviceServices): Promise<void> => {
  configureApiClient({
    apiUrl: services.apiUrl,
    getToken,
    onSessionError: error => handleSessionError(services, error),
  });
  focusManager.setEventListener(subscribeToAppState);
  onlineManager.setEventListener(setOnline =>
    services.connectivity.subscribe(setOnline),
  );
  await Promise.all([
    usePreferencesStore.load(services.keyValueStorage),
    restoreSession(services),
  ]);
};

/** Connects the app to `services`. Returns true once stored state is loaded. */
export const useAppStartup = (services: DeviceServices): boolean => {
  const [isReady, setIsReady] = useState(false);
  const language = usePreferencesStore(state => state.language);

  useEffect(() => {
    startApp(services).finally(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      return services.connectivity.subscribe(
        isOnline => isOnline && revokeSignedOutToken(services),
      );
    }
  }, [isReady, services]);

  useEffect(() => {
    i18next.changeLanguage(language ?? services.getDeviceLanguage());
  }, [language, services]);

  return isReady;
};

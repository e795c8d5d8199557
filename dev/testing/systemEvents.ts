import {act} from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  type AppStateStatus,
} from 'react-native';

// React Native's Jest preset replaces these subscriptions with ones that never fire.
beforeEach(() => {
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener),
    );
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
});

export const setAppState = (state: AppStateStatus): Promise<void> =>
  act(async () => DeviceEventEmitter.emit('appState:change', state));

/** Delivers a link to the running app. */
export const openLink = (url: string): Promise<void> =>
  act(async () => DeviceEventEmitter.emit('url', {url}));

export const pressAndroidBack = (): Promise<void> =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

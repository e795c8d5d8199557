import {timeoutManager} from '@tanstack/react-query';
import {
  cleanupAsync,
  configure,
  render,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import App from '../../src/App';
import {startSession, useSessionStore} from '../../src/stores/sessionStore';
import {SESSION_TOKEN} from '../api/fixtures/auth';
import {StandInApi} from '../api/StandInApi';
import {createFakeServices, type FakeServices} from './createFakeServices';

/** The stand-in server, started afresh for each test of the importing file. */
export const api = new StandInApi();

// Untyped, because React Native's global timer types shadow those of Node.
const nodeTimers = jest.requireActual('node:timers');
let testController = new AbortController();
// A query's retry and garbage collection timers must not outlive their test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  ...nodeTimers,
  setTimeout: (callback, delayMs) => {
    const {signal} = testController;
    return nodeTimers
      .setTimeout(() => signal.aborted || callback(), delayMs)
      .unref();
  },
});

beforeEach(() => {
  testController = new AbortController();
  // Responses and animation frames arrive outside act(); tests wait for the result.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  return api.start();
});
afterEach(async () => {
  await cleanupAsync();
  testController.abort();
  await api.stop();
});

configure({asyncUtilTimeout: 10_000});

type RenderAppOptions = {
  /** The path of the link that starts the app, such as `books/ID`. */
  link?: string;
  /** Signs in as `api.records.currentUser`. */
  isSignedIn?: boolean;
  isOnline?: boolean;
};

/** Cold-starts the app on what `services` has stored, closing a running one first. */
export const restartApp = async (
  services: FakeServices,
  link?: string,
): Promise<void> => {
  await cleanupAsync();
  services.hideSplashScreen.mockClear();
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(link ? `derkenar://${link}` : null);

  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
};

/** Renders the real app in English, on fake services and the stand-in server. */
export const renderApp = async ({
  link,
  isSignedIn = true,
  isOnline = true,
}: RenderAppOptions = {}): Promise<FakeServices> => {
  const services = createFakeServices({apiUrl: api.url, isOnline});
  if (isSignedIn) {
    await useSessionStore.load(services.keyValueStorage);
    await startSession(services, {
      token: SESSION_TOKEN,
      user: api.records.currentUser,
    });
  }
  await restartApp(services, link);
  return services;
};

/** Call before `api.emit`, which reaches only a connected app. */
export const waitForSocket = (): Promise<void> =>
  waitFor(() => expect(api.getSocketCount()).toBe(1));

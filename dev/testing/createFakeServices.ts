import type {DeviceServices} from '../../src/services/device/DeviceServices';
import type {SharedLink} from '../../src/services/device/sharing';
import {createFakePushService} from '../push/createFakePushService';
import {createFakeConnectivity} from './fakes/connectivity';
import {createFakeFiles} from './fakes/files';
import {createFakePermissions} from './fakes/permissions';
import {createFakePhotos} from './fakes/photos';
import {
  createFakeKeyValueStorage,
  createFakeTokenStorage,
} from './fakes/storage';
import {
  FakeBarcodeScanner,
  FakeDateTimePicker,
  FakeWebView,
} from './fakes/views';

type FakeServicesOptions = {
  apiUrl?: string;
  token?: string | null;
  isOnline?: boolean;
  deviceLanguage?: string;
};

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * In-memory device services for Jest. Calls that leave the app are `jest.fn`s.
 * Rendering the app again with the same object simulates a restart.
 */
export const createFakeServices = ({
  apiUrl = 'http://api.invalid',
  token = null,
  isOnline = true,
  deviceLanguage = 'en',
}: FakeServicesOptions = {}) => {
  const push = createFakePushService();
  const services = {
    apiUrl,
    tokenStorage: createFakeTokenStorage(token),
    keyValueStorage: createFakeKeyValueStorage(),
    connectivity: createFakeConnectivity(isOnline),
    photos: createFakePhotos(),
    files: createFakeFiles(),
    permissions: createFakePermissions(),
    sharing: {shareLink: jest.fn(async (_link: SharedLink) => {})},
    clipboard: {copyText: jest.fn(async (_text: string) => {})},
    getDeviceLanguage: () => deviceLanguage,
    hideSplashScreen: jest.fn(async () => {}),
    createPushService: () => push,
    DateTimePicker: FakeDateTimePicker,
    BarcodeScanner: FakeBarcodeScanner,
    WebView: FakeWebView,
  } satisfies DeviceServices;

  return {...services, push};
};

import * as Keychain from 'react-native-keychain';

import {keyValueStorage} from './keyValueStorage';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly'},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('./keyValueStorage', () => ({
  keyValueStorage:
    require('../../dev/testing/fakes/storage').createFakeKeyValueStorage(),
}));

beforeEach(() => {
  const entries = new Map();
  Keychain.getGenericPassword.mockImplementation(
    async ({service}) => entries.get(service) ?? false,
  );
  Keychain.setGenericPassword.mockImplementation(
    async (username, password, {service}) =>
      entries.set(service, {username, password}),
  );
  Keychain.resetGenericPassword.mockImplementation(async ({service}) =>
    entries.delete(service),
  );
  keyValueStorage.items.clear();
});

it('returns the stored token', async () => {
  await tokenStorage.setToken('session-token');

  expect(await tokenStorage.getToken()).toBe('session-token');
});

it('returns null when the keystore cannot decrypt the token', async () => {
  await tokenStorage.setToken('session-token');
  Keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await tokenStorage.getToken()).toBeNull();
});

it('returns null after deleteToken', async () => {
  await tokenStorage.setToken('session-token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('ignores a token left by an earlier installation', async () => {
  await tokenStorage.setToken('session-token');

  keyValueStorage.items.clear();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token from migrating to another device', async () => {
  await tokenStorage.setToken('session-token');

  const [, , options] = Keychain.setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('ThisDeviceOnly');
});

it('rejects when the keychain write fails', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('session-token')).rejects.toThrow(
    'Keychain write failed',
  );
});

import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';

import {createNativeServices} from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-localize', () => ({getLocales: jest.fn()}));

// Each of these adapters has its own test file.
jest.mock('./AndroidDateTimePicker', () => 'android');
jest.mock('./IosDateTimePicker', () => 'ios');
jest.mock('./BarcodeScanner', () => ({}));
jest.mock('./WebView', () => ({}));
jest.mock('./connectivity', () => ({createConnectivity: jest.fn()}));
jest.mock('./files', () => ({}));
jest.mock('./permissions', () => ({}));
jest.mock('./photos', () => ({}));
jest.mock('./sharing', () => ({}));
jest.mock('./tokenStorage', () => ({}));

const services = createNativeServices('https://api.example/');

it('removes the trailing slash of the API URL', () => {
  expect(services.apiUrl).toBe('https://api.example');
});

it("selects the platform's date picker", () => {
  expect(services.DateTimePicker).toBe(Platform.OS);
});

it.each([
  [[{languageCode: 'en'}, {languageCode: 'tr'}], 'en'],
  [[], 'tr'],
])('maps the device locales %j to %s', (locales, expected) => {
  getLocales.mockReturnValue(locales);

  expect(services.getDeviceLanguage()).toBe(expected);
});

it('reads back a stored value', async () => {
  await services.keyValueStorage.setItem('draft', 'Çalıkuşu');

  expect(await services.keyValueStorage.getItem('draft')).toBe('Çalıkuşu');
});

it('reads a removed value as null', async () => {
  await services.keyValueStorage.setItem('draft', 'Çalıkuşu');

  await services.keyValueStorage.removeItem('draft');

  expect(await services.keyValueStorage.getItem('draft')).toBeNull();
});

it('copies text to the clipboard', async () => {
  await services.clipboard.copyText('Çalıkuşu');

  expect(Clipboard.setString).toHaveBeenCalledWith('Çalıkuşu');
});

it('fades the splash screen out', async () => {
  await services.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});

import {Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';

import {createSocketPushService} from '../services/device/createSocketPushService';
import type {DeviceServices} from '../services/device/DeviceServices';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import BarcodeScanner from './BarcodeScanner';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {files} from './files';
import IosDateTimePicker from './IosDateTimePicker';
import {keyValueStorage} from './keyValueStorage';
import {permissions} from './permissions';
import {photos} from './photos';
import {sharing} from './sharing';
import {tokenStorage} from './tokenStorage';
import WebView from './WebView';

export const createNativeServices = (
  configuredApiUrl: string,
): DeviceServices => {
  const apiUrl = configuredApiUrl.replace(/\/$/, '');
  return {
    apiUrl,
    tokenStorage,
    keyValueStorage,
    connectivity: createConnectivity(apiUrl),
    photos,
    files,
    permissions,
    sharing,
    clipboard,
    getDeviceLanguage: () => getLocales()[0]?.languageCode ?? 'tr',
    hideSplashScreen: () => BootSplash.hide({fade: true}),
    createPushService: socket =>
      createSocketPushService(socket, keyValueStorage),
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    BarcodeScanner,
    WebView,
  };
};

import {createSocketPushService} from '../../../src/services/device/createSocketPushService';
import type {DeviceServices} from '../../../src/services/device/DeviceServices';
import BarcodeScanner from './BarcodeScanner';
import {connectivity} from './connectivity';
import DateTimePicker from './DateTimePicker';
import {createFiles} from './files';
import {permissions} from './permissions';
import {createPhotos} from './photos';
import {openPhotoStore} from './photoStore';
import {clipboard, sharing} from './sharing';
import {keyValueStorage, tokenStorage} from './storage';
import WebView from './WebView';

export const createPreviewServices = async (
  apiUrl: string,
): Promise<DeviceServices> => {
  const photoStore = await openPhotoStore();
  return {
    apiUrl,
    tokenStorage,
    keyValueStorage,
    connectivity,
    photos: createPhotos(photoStore),
    files: createFiles(photoStore),
    permissions,
    sharing,
    clipboard,
    getDeviceLanguage: () => navigator.language.replace(/-.*/, ''),
    hideSplashScreen: async () => {},
    createPushService: socket =>
      createSocketPushService(socket, keyValueStorage),
    DateTimePicker,
    BarcodeScanner,
    WebView,
  };
};

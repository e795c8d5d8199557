import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';

import type {
  PermissionService,
  PermissionStatus,
} from '../services/device/permissions';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE}
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      };

const mapStatus = (status: NativePermissionStatus): PermissionStatus =>
  status === RESULTS.GRANTED || status === RESULTS.LIMITED
    ? 'granted'
    : 'denied';

export const permissions: PermissionService = {
  checkPermission: async name =>
    mapStatus(await check(NATIVE_PERMISSIONS[name])),
  requestPermission: async name =>
    mapStatus(await request(NATIVE_PERMISSIONS[name])),
  openSettings: () => openSettings('application'),
};

import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';

import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe.each([
  ['checkPermission', check],
  ['requestPermission', request],
])('%s', (methodName, nativeFunction) => {
  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps %s to %s', async (nativeStatus, expectedStatus) => {
    nativeFunction.mockResolvedValueOnce(nativeStatus);

    expect(await permissions[methodName]('camera')).toBe(expectedStatus);
  });

  it.each([
    [
      'camera',
      {ios: 'ios.permission.CAMERA', android: 'android.permission.CAMERA'},
    ],
    [
      'microphone',
      {
        ios: 'ios.permission.MICROPHONE',
        android: 'android.permission.RECORD_AUDIO',
      },
    ],
  ])("uses the platform's %s permission", async (name, identifiers) => {
    await permissions[methodName](name);

    expect(nativeFunction).toHaveBeenLastCalledWith(identifiers[Platform.OS]);
  });
});

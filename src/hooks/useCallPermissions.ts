import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../context/ServicesContext';
import type {PermissionService} from '../services/device/permissions';
import type {DevicePermissions} from '../services/videoRoomProtocol';

const getPermissions = async (
  getStatus: PermissionService['checkPermission'],
): Promise<DevicePermissions> => ({
  canUseMicrophone: (await getStatus('microphone')) === 'granted',
  canUseCamera: (await getStatus('camera')) === 'granted',
});

/** Prompts once and checks again after each return from Settings. Null while prompting. */
export const useCallPermissions = (): DevicePermissions | null => {
  const {requestPermission, checkPermission} = useServices().permissions;
  const [permissions, setPermissions] = useState<DevicePermissions | null>(
    null,
  );
  const hasPrompted = permissions !== null;

  useEffect(() => {
    if (!hasPrompted) {
      getPermissions(requestPermission).then(setPermissions);
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        getPermissions(checkPermission).then(setPermissions);
      }
    });
    return () => subscription.remove();
  }, [hasPrompted, requestPermission, checkPermission]);

  return permissions;
};

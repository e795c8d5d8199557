import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from '../context/ServicesContext';
import type {PermissionStatus} from '../services/device/permissions';

/** Null while the system prompts. A return from Settings checks the status again. */
export const useCameraPermission = (): PermissionStatus | null => {
  const {permissions} = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.requestPermission('camera').then(setStatus);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        permissions.checkPermission('camera').then(setStatus);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  return status;
};

import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/services/device/permissions';

export const createFakePermissions = () => {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
  };
  const getStatus = async (name: PermissionName) => statuses[name];

  return {
    setStatus(name: PermissionName, status: PermissionStatus) {
      statuses[name] = status;
    },
    checkPermission: jest.fn(getStatus),
    requestPermission: jest.fn(getStatus),
    openSettings: jest.fn(async () => {}),
  };
};

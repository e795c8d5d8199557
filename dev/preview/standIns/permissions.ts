import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../../src/services/device/permissions';

const getBrowserState = async (name: PermissionName) =>
  (await navigator.permissions.query({name})).state;

export const isPermissionBlocked = async (name: PermissionName) =>
  (await getBrowserState(name)) === 'denied';

const checkPermission = async (
  name: PermissionName,
): Promise<PermissionStatus> =>
  (await getBrowserState(name)) === 'granted' ? 'granted' : 'denied';

/** A browser prompts only when capture starts. A missing device counts as denied. */
const promptForCapture = (name: PermissionName): Promise<PermissionStatus> =>
  navigator.mediaDevices
    .getUserMedia({video: name === 'camera', audio: name === 'microphone'})
    .then(
      stream => {
        stream.getTracks().forEach(track => track.stop());
        return 'granted';
      },
      () => 'denied',
    );

export const permissions: PermissionService = {
  checkPermission,
  requestPermission: async name =>
    (await getBrowserState(name)) === 'prompt'
      ? promptForCapture(name)
      : checkPermission(name),
  openSettings: async () =>
    console.info("A page cannot open the browser's site settings."),
};

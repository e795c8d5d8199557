import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import type {LocalPhoto, PhotoPickResult} from '../services/device/photos';
import {showErrorToast} from '../services/toast';

type PhotoPermission = 'camera' | 'photos';

export type PhotoPicker = {
  pickFromGallery: (selectionLimit?: number) => Promise<void>;
  takePhoto: () => Promise<void>;
  /** True while the picker is open and while the photos are being resized. */
  isPicking: boolean;
  deniedPermission: PhotoPermission | null;
  dismissDenial: () => void;
};

/**
 * Render `<PhotoPermissionSheet picker={picker} />` beside the caller. The
 * caller owns the files that `onPicked` receives and deletes them after use.
 */
export const usePhotoPicker = (
  onPicked: (photos: LocalPhoto[]) => void,
): PhotoPicker => {
  const {t} = useTranslation();
  const {photos} = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedPermission, setDeniedPermission] =
    useState<PhotoPermission | null>(null);

  const handleResult = async (
    permission: PhotoPermission,
    pendingResult: Promise<PhotoPickResult>,
  ) => {
    setIsPicking(true);
    try {
      const result = await pendingResult;
      if (result.status === 'picked') {
        onPicked(result.photos);
      } else if (result.status === 'denied') {
        setDeniedPermission(permission);
      }
    } catch {
      showErrorToast(t(`photos.pickFailed.${permission}`));
    } finally {
      setIsPicking(false);
    }
  };

  return {
    pickFromGallery: (selectionLimit = 1) =>
      handleResult('photos', photos.pickFromGallery(selectionLimit)),
    takePhoto: () => handleResult('camera', photos.takePhoto()),
    isPicking,
    deniedPermission,
    dismissDenial: () => setDeniedPermission(null),
  };
};

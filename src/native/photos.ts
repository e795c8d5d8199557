import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type {PhotoPickResult, PhotoService} from '../services/device/photos';
import {permissions} from './permissions';
import {deletePhoto, getPhotoUri, storePhotos} from './photoDirectory';

const storePickedPhotos = async (
  {errorCode, errorMessage, assets = []}: ImagePickerResponse,
  selectionLimit: number,
): Promise<PhotoPickResult> => {
  if (errorCode === 'permission') {
    return {status: 'denied'};
  }
  if (errorCode) {
    throw new Error(
      `Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  // Android's fallback for devices without the photo picker ignores selectionLimit.
  const sourceUris = assets
    .flatMap(asset => asset.uri ?? [])
    .slice(0, selectionLimit);
  if (sourceUris.length === 0) {
    return {status: 'cancelled'};
  }
  return {status: 'picked', photos: await storePhotos(sourceUris)};
};

export const photos: PhotoService = {
  // The system photo pickers run out of process and need no permission.
  async pickFromGallery(selectionLimit) {
    if (selectionLimit < 1) {
      // The library treats 0 as unlimited.
      throw new RangeError(
        `selectionLimit must be at least 1, got ${selectionLimit}`,
      );
    }
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
    });
    return storePickedPhotos(response, selectionLimit);
  },

  async takePhoto() {
    // Without the permission, launchCamera fails on Android and shows a black preview on iOS.
    if ((await permissions.requestPermission('camera')) === 'denied') {
      return {status: 'denied'};
    }
    const response = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
    return storePickedPhotos(response, 1);
  },

  getPhotoUri,
  deletePhoto,
};

import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_MIME_TYPE,
  type LocalPhoto,
  type PhotoPickResult,
  type PhotoService,
} from '../../../src/services/device/photos';
import {openFileChooser} from './openFileChooser';
import {isPermissionBlocked} from './permissions';
import type {PhotoStore} from './photoStore';

const resizeToJpeg = async (file: File) => {
  const bitmap = await createImageBitmap(file);
  const longEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / longEdge);
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: PHOTO_MIME_TYPE,
    quality: PHOTO_JPEG_QUALITY_PERCENT / 100,
  });
  return {blob, width, height};
};

export const createPhotos = (photoStore: PhotoStore): PhotoService => {
  const storePhoto = async (file: File): Promise<LocalPhoto> => {
    const {blob, width, height} = await resizeToJpeg(file);
    const fileName = `${crypto.randomUUID()}.jpg`;
    await photoStore.saveEntry(fileName, blob);
    return {fileName, width, height};
  };

  const pickPhotos = async (limit: number): Promise<PhotoPickResult> => {
    const files = await openFileChooser({
      accept: 'image/*',
      multiple: limit > 1,
    });
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    const photos = await Promise.all(files.slice(0, limit).map(storePhoto));
    return {status: 'picked', photos};
  };

  return {
    pickFromGallery: pickPhotos,
    takePhoto: async () =>
      (await isPermissionBlocked('camera'))
        ? {status: 'denied'}
        : pickPhotos(1),
    getPhotoUri: photo => photoStore.getEntry(photo.fileName)?.objectUrl ?? '',
    deletePhoto: photo => photoStore.deleteEntry(photo.fileName),
  };
};

import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Dirs, FileSystem} from 'react-native-file-access';

import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY_PERCENT,
  type LocalPhoto,
} from '../services/device/photos';

// On iOS the resizer accepts an absolute output path only inside DocumentDir.
const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/photos`;
const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;

const getPhotoPath = (photo: LocalPhoto) =>
  `${PHOTO_DIRECTORY}/${photo.fileName}`;

export const getPhotoUri = (photo: LocalPhoto): string =>
  `file://${getPhotoPath(photo)}`;

export const deletePhoto = async (photo: LocalPhoto): Promise<void> => {
  const photoPath = getPhotoPath(photo);
  if (await FileSystem.exists(photoPath)) {
    await FileSystem.unlink(photoPath);
  }
};

// Small images are converted too: the picker can return HEIC data named `.jpg`.
const storePhoto = async (sourceUri: string): Promise<LocalPhoto> => {
  const {name, width, height} = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_EDGE_PX,
    MAX_PHOTO_EDGE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    PHOTO_DIRECTORY,
    KEEP_METADATA,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {fileName: name, width, height};
};

/** Stores a resized JPEG of every image, or of none when one fails. */
export const storePhotos = async (
  sourceUris: string[],
): Promise<LocalPhoto[]> => {
  // On Android the resizer creates no directory, and mkdir rejects an existing one.
  if (!(await FileSystem.exists(PHOTO_DIRECTORY))) {
    await FileSystem.mkdir(PHOTO_DIRECTORY);
  }

  const storedPhotos: LocalPhoto[] = [];
  try {
    // Sequential, so that only one full-size bitmap is in memory.
    for (const sourceUri of sourceUris) {
      storedPhotos.push(await storePhoto(sourceUri));
    }
  } catch (error) {
    await Promise.all(storedPhotos.map(deletePhoto));
    throw error;
  }
  return storedPhotos;
};

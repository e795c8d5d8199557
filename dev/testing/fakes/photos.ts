import type {
  LocalPhoto,
  PhotoPickResult,
} from '../../../src/services/device/photos';

/** Each pick returns `setSelectionCount` new photos (1 by default), up to its limit. */
export const createFakePhotos = () => {
  const storedFileNames = new Set<string>();
  let createdCount = 0;
  let selectionCount = 1;

  const storePhoto = (): LocalPhoto => {
    createdCount += 1;
    const fileName = `photo-${createdCount}.jpg`;
    storedFileNames.add(fileName);
    return {fileName, width: 2048, height: 1536};
  };

  const pickPhotos = async (limit: number): Promise<PhotoPickResult> => ({
    status: 'picked',
    photos: Array.from({length: Math.min(selectionCount, limit)}, storePhoto),
  });

  return {
    storedFileNames,
    setSelectionCount(count: number) {
      selectionCount = count;
    },
    pickFromGallery: jest.fn(pickPhotos),
    takePhoto: jest.fn(() => pickPhotos(1)),
    getPhotoUri: (photo: LocalPhoto) => `file:///photos/${photo.fileName}`,
    deletePhoto: jest.fn(async (photo: LocalPhoto) => {
      storedFileNames.delete(photo.fileName);
    }),
  };
};

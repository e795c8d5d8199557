import ImageResizer from '@bam.tech/react-native-image-resizer';
import {FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {permissions} from './permissions';
import {photos} from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {DocumentDir: '/container/Documents'},
  FileSystem: {exists: jest.fn(), mkdir: jest.fn(), unlink: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./permissions', () => ({
  permissions: {requestPermission: jest.fn()},
}));

const PHOTO_DIRECTORY = '/container/Documents/photos';
const PHOTO = {fileName: 'resized.jpg', width: 2048, height: 1536};
const RESIZED_IMAGE = {
  name: 'resized.jpg',
  path: `${PHOTO_DIRECTORY}/resized.jpg`,
  width: 2048,
  height: 1536,
};
const ASSET = {uri: 'file:///tmp/source.jpg'};

beforeEach(() => {
  jest.clearAllMocks();
  FileSystem.exists.mockResolvedValue(true);
  ImageResizer.createResizedImage.mockResolvedValue(RESIZED_IMAGE);
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  launchCamera.mockResolvedValue({assets: [ASSET]});
  permissions.requestPermission.mockResolvedValue('granted');
});

describe('pickFromGallery', () => {
  it('returns photos without an absolute path', async () => {
    expect(await photos.pickFromGallery(4)).toEqual({
      status: 'picked',
      photos: [PHOTO],
    });
  });

  it('scales down to a 2048 px JPEG without metadata in the photo directory', async () => {
    await photos.pickFromGallery(4);

    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      ASSET.uri,
      2048,
      2048,
      'JPEG',
      85,
      0,
      PHOTO_DIRECTORY,
      false,
      {mode: 'contain', onlyScaleDown: true},
    );
  });

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{assets: []}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photos.pickFromGallery(4)).toEqual({status});
  });

  it('applies selectionLimit when the picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET, ASSET]});

    const result = await photos.pickFromGallery(2);

    expect(result.photos).toHaveLength(2);
  });

  it('rejects a selectionLimit of 0', async () => {
    await expect(photos.pickFromGallery(0)).rejects.toThrow(RangeError);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'creates the directory only when absent (exists: %s)',
    async (exists, callCount) => {
      FileSystem.exists.mockResolvedValue(exists);

      await photos.pickFromGallery(1);

      expect(FileSystem.mkdir).toHaveBeenCalledTimes(callCount);
    },
  );

  it('deletes the stored photos when a later one fails', async () => {
    launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET]});
    ImageResizer.createResizedImage
      .mockResolvedValueOnce(RESIZED_IMAGE)
      .mockRejectedValueOnce(new Error('Decoding failed'));

    await expect(photos.pickFromGallery(2)).rejects.toThrow('Decoding failed');

    expect(FileSystem.unlink).toHaveBeenCalledWith(RESIZED_IMAGE.path);
  });
});

describe('takePhoto', () => {
  it('returns the captured photo', async () => {
    expect(await photos.takePhoto()).toEqual({
      status: 'picked',
      photos: [PHOTO],
    });
  });

  it('does not open the camera without the permission', async () => {
    permissions.requestPermission.mockResolvedValue('denied');

    expect(await photos.takePhoto()).toEqual({status: 'denied'});
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('rejects when the camera is unavailable', async () => {
    launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(photos.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});

it('resolves a photo URI against the current container', () => {
  expect(photos.getPhotoUri(PHOTO)).toBe(
    'file:///container/Documents/photos/resized.jpg',
  );
});

it('ignores the deletion of an absent photo', async () => {
  FileSystem.exists.mockResolvedValue(false);

  await photos.deletePhoto(PHOTO);

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

import type tr from '../tr/photos';
import type {Translation} from '../types';

const photos: Translation<typeof tr> = {
  pickFromGallery: 'Choose from gallery',
  takePhoto: 'Take a photo',
  remove: 'Remove photo',
  removeAt: 'Remove photo {{position}}',
  position: 'Photo {{position}} of {{total}}',
  viewer: 'Photo viewer',
  uploading: 'Uploading photo',
  permissionReason: {
    camera:
      'Derkenar needs the camera to take a photo. You can allow it in Settings.',
    photos:
      'Derkenar needs your photo library to add a photo. You can allow it in Settings.',
  },
  pickFailed: {
    camera: 'Couldn’t take a photo. Try the gallery instead.',
    photos: 'Couldn’t open that photo. Try another one.',
  },
  errors: {
    media_not_found: 'The server no longer has that photo. Add it again.',
    media_storage_full:
      'The server has no room for photos right now. Try again later.',
    photo_corrupt: 'The photo file is damaged or incomplete.',
    photo_format_unsupported: 'Only JPEG and PNG photos can be added.',
    photo_resolution_too_high: 'A photo can be at most 50 megapixels.',
    photo_too_large: 'A photo can be at most 10 MB.',
  },
};

export default photos;

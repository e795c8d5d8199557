import type tr from '../tr/photos';
import type {Translation} from '../types';

const photos: Translation<typeof tr> = {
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

import type tr from '../tr/photos';
import type {Translation} from '../types';

const photos: Translation<typeof tr> = {
  errors: {},
};

export default photos;

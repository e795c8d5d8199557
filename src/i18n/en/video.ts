import type tr from '../tr/video';
import type {Translation} from '../types';

const video: Translation<typeof tr> = {
  errors: {},
};

export default video;

import type tr from '../tr/posts';
import type {Translation} from '../types';

const posts: Translation<typeof tr> = {
  errors: {},
};

export default posts;

import type tr from '../tr/posts';
import type {Translation} from '../types';

const posts: Translation<typeof tr> = {
  errors: { content_removed: 'Removed content cannot be changed.' },
};

export default posts;

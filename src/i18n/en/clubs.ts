import type tr from '../tr/clubs';
import type {Translation} from '../types';

const clubs: Translation<typeof tr> = {
  errors: {},
};

export default clubs;

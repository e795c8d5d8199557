import type tr from '../tr/safety';
import type {Translation} from '../types';

const safety: Translation<typeof tr> = {
  errors: {},
};

export default safety;

import type tr from '../tr/polls';
import type {Translation} from '../types';

const polls: Translation<typeof tr> = {
  errors: {},
};

export default polls;

import type tr from '../tr/offline';
import type {Translation} from '../types';

const offline: Translation<typeof tr> = {
  errors: {},
};

export default offline;

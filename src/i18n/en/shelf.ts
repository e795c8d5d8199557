import type tr from '../tr/shelf';
import type {Translation} from '../types';

const shelf: Translation<typeof tr> = {
  errors: {},
};

export default shelf;

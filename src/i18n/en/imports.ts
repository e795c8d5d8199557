import type tr from '../tr/imports';
import type {Translation} from '../types';

const imports: Translation<typeof tr> = {
  errors: {},
};

export default imports;

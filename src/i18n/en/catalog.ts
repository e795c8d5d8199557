import type tr from '../tr/catalog';
import type {Translation} from '../types';

const catalog: Translation<typeof tr> = {
  errors: {},
};

export default catalog;

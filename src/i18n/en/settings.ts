import type tr from '../tr/settings';
import type {Translation} from '../types';

const settings: Translation<typeof tr> = {
  errors: {},
};

export default settings;

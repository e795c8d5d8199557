import type tr from '../tr/auth';
import type {Translation} from '../types';

const auth: Translation<typeof tr> = {
  errors: {},
};

export default auth;

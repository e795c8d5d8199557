import type tr from '../tr/users';
import type {Translation} from '../types';

const users: Translation<typeof tr> = {
  errors: {},
};

export default users;

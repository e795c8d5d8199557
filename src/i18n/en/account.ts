import type tr from '../tr/account';
import type {Translation} from '../types';

const account: Translation<typeof tr> = {
  errors: {},
};

export default account;

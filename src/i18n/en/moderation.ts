import type tr from '../tr/moderation';
import type {Translation} from '../types';

const moderation: Translation<typeof tr> = {
  errors: {},
};

export default moderation;

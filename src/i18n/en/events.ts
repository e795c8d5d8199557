import type tr from '../tr/events';
import type {Translation} from '../types';

const events: Translation<typeof tr> = {
  errors: {},
};

export default events;

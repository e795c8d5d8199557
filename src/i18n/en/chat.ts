import type tr from '../tr/chat';
import type {Translation} from '../types';

const chat: Translation<typeof tr> = {
  errors: {},
};

export default chat;

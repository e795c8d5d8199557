import type tr from '../tr/books';
import type {Translation} from '../types';

const books: Translation<typeof tr> = {
  errors: {},
};

export default books;

import type tr from '../tr/readings';
import type {Translation} from '../types';

const readings: Translation<typeof tr> = {
  errors: {},
};

export default readings;

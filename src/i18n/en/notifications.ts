import type tr from '../tr/notifications';
import type {Translation} from '../types';

const notifications: Translation<typeof tr> = {
  title: 'Notifications',
  errors: {},
};

export default notifications;

import {mergeAreas} from '../mergeAreas';
import account from './account';
import auth from './auth';
import books from './books';
import catalog from './catalog';
import chat from './chat';
import clubs from './clubs';
import common from './common';
import events from './events';
import imports from './imports';
import moderation from './moderation';
import notifications from './notifications';
import offline from './offline';
import photos from './photos';
import polls from './polls';
import posts from './posts';
import readings from './readings';
import safety from './safety';
import settings from './settings';
import shelf from './shelf';
import users from './users';
import video from './video';

export default mergeAreas({
  common,
  account,
  auth,
  books,
  catalog,
  chat,
  clubs,
  events,
  imports,
  moderation,
  notifications,
  offline,
  photos,
  polls,
  posts,
  readings,
  safety,
  settings,
  shelf,
  users,
  video,
});

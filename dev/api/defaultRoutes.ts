import {accountRoutes} from './routes/account';
import {authRoutes} from './routes/auth';
import {booksRoutes} from './routes/books';
import {catalogRoutes} from './routes/catalog';
import {chatRoutes} from './routes/chat';
import {clubsRoutes} from './routes/clubs';
import {eventsRoutes} from './routes/events';
import {importsRoutes} from './routes/imports';
import {moderationRoutes} from './routes/moderation';
import {notificationsRoutes} from './routes/notifications';
import {photosRoutes} from './routes/photos';
import {pollsRoutes} from './routes/polls';
import {postsRoutes} from './routes/posts';
import {readingsRoutes} from './routes/readings';
import {safetyRoutes} from './routes/safety';
import {shelfRoutes} from './routes/shelf';
import {usersRoutes} from './routes/users';
import {videoRoutes} from './routes/video';
import type {Routes} from './types';

export const defaultRoutes: Routes = {
  ...accountRoutes,
  ...authRoutes,
  ...booksRoutes,
  ...catalogRoutes,
  ...chatRoutes,
  ...clubsRoutes,
  ...eventsRoutes,
  ...importsRoutes,
  ...moderationRoutes,
  ...notificationsRoutes,
  ...photosRoutes,
  ...pollsRoutes,
  ...postsRoutes,
  ...readingsRoutes,
  ...safetyRoutes,
  ...shelfRoutes,
  ...usersRoutes,
  ...videoRoutes,
};

import {createAuthRecords} from './fixtures/auth';
import {createBooksRecords} from './fixtures/books';
import {createCatalogRecords} from './fixtures/catalog';
import {createChatRecords} from './fixtures/chat';
import {createClubsRecords} from './fixtures/clubs';
import {createEventsRecords} from './fixtures/events';
import {createImportsRecords} from './fixtures/imports';
import {createModerationRecords} from './fixtures/moderation';
import {createNotificationsRecords} from './fixtures/notifications';
import {createPhotosRecords} from './fixtures/photos';
import {createPollsRecords} from './fixtures/polls';
import {createPostsRecords} from './fixtures/posts';
import {createReadingsRecords} from './fixtures/readings';
import {createSafetyRecords} from './fixtures/safety';
import {createShelfRecords} from './fixtures/shelf';
import {createUsersRecords} from './fixtures/users';
import {createVideoRecords} from './fixtures/video';

export type Records = ReturnType<typeof createRecords>;

export const createRecords = () => ({
  ...createAuthRecords(),
  ...createBooksRecords(),
  ...createCatalogRecords(),
  ...createChatRecords(),
  ...createClubsRecords(),
  ...createEventsRecords(),
  ...createImportsRecords(),
  ...createModerationRecords(),
  ...createNotificationsRecords(),
  ...createPhotosRecords(),
  ...createPollsRecords(),
  ...createPostsRecords(),
  ...createReadingsRecords(),
  ...createSafetyRecords(),
  ...createShelfRecords(),
  ...createUsersRecords(),
  ...createVideoRecords(),
});

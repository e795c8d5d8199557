import {screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildReportGroup} from '../../../dev/api/fixtures/moderation';
import {buildNotification} from '../../../dev/api/fixtures/notifications';
import {buildProfile} from '../../../dev/api/fixtures/users';
import {api, renderApp} from '../../../dev/testing/renderApp';

beforeEach(() => {
  api.records.currentUser.role = 'moderator';
  api.records.profiles.push(buildProfile({id: 'mert', isFollower: true}));
  api.records.notifications.push(buildNotification());
  api.records.reportGroups.push(buildReportGroup());
  api.records.books.push(buildBook({title: 'Huzur'}));
});

it.each([
  ['users/mert', 'getProfile', 'Mert Kaya'],
  ['users?handle=mertk', 'getProfileByHandle', 'Mert Kaya'],
  ['users/other/followers', 'listFollowers', 'Mert Kaya'],
  ['user-search', 'listSuggestedUsers', 'Mert Kaya'],
  ['notifications', 'listNotifications', 'Mert Kaya liked your post'],
  ['settings/notifications', 'getNotificationSettings', 'Likes'],
  ['moderation', 'listReportGroups', 'Reported text'],
  ['moderation/catalog', 'searchCatalog', 'Huzur'],
])(
  'shows the content of %s when only %s answers',
  async (link, route, text) => {
    api.hangOtherRoutes(route);

    await renderApp({link});

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

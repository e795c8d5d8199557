import {
  followUser,
  getCurrentUser,
} from '../../src/services/api/generated/sdk.gen';
import {createUser} from '../support/users';
import {captureScreen} from './support/captureScreen';

captureScreen('inbox', {
  link: '/notifications',
  request: '/notifications',
  treatments: [
    'loading',
    'empty',
    'error',
    'offline',
    'loading-next-page',
    'failed-next-page',
    'longest-text',
    'large-text',
  ],
});
captureScreen('push-banner', {
  user: 'new',
  link: '/feed',
  steps: async ({page, client, t}) => {
    const follower = await createUser({displayName: 'Defne Soylu'});
    const {data: user} = await getCurrentUser({client});
    await Promise.all([page.waitForResponse('**/devices'), page.reload()]);
    await followUser({client: follower.client, path: {userId: user.id}});
    await page
      .getByRole('button', {name: t('notifications.dismiss')})
      .waitFor();
  },
  treatments: ['large-text'],
});

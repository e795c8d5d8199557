import {followUser} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';
import {createUser} from './support/users';

test('a push shows a banner that opens its subject', async ({
  createPage,
  user,
}) => {
  const follower = await createUser();
  const page = await createPage(user);
  await Promise.all([page.waitForResponse('**/devices'), page.goto('/feed')]);

  await followUser({client: follower.client, path: {userId: user.id}});
  await page.getByRole('button', {name: 'started following you'}).click();

  await expect(
    page.getByRole('heading', {name: follower.displayName}),
  ).toBeVisible();
});

test('the badge appears live and clears after the inbox is opened', async ({
  openApp,
  user,
}) => {
  const follower = await createUser();
  const page = await openApp(user, '/feed');
  const bellWithoutBadge = page.getByRole('button', {
    name: 'Notifications',
    exact: true,
  });
  await bellWithoutBadge.waitFor();

  await followUser({client: follower.client, path: {userId: user.id}});
  await page.getByRole('button', {name: 'Notifications, 1 unread'}).click();
  await page.getByRole('img', {name: 'New'}).waitFor();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(bellWithoutBadge).toBeVisible();
});

import {randomUUID} from 'node:crypto';

import {createPost} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';
import {createUser} from './support/users';

test('following a user found without Turkish letters fills the feed', async ({
  openApp,
  user,
}) => {
  const author = await createUser({displayName: 'Işık Öğütçü'});
  await createPost({
    client: author.client,
    headers: {'Idempotency-Key': randomUUID()},
    body: {text: 'Finished it on the ferry.'},
  });
  const page = await openApp(user, '/user-search');

  await page
    .getByPlaceholder('Name or handle')
    .fill(`ISIK ogut ${author.handle}`);
  await expect(
    page.getByRole('heading', {name: 'Readers to meet'}),
  ).toBeHidden();
  await page.getByRole('button', {name: 'Follow Işık Öğütçü'}).click();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByText('Finished it on the ferry.').first(),
  ).toBeVisible();
});

test('an edited bio and avatar are shown to another user', async ({
  openApp,
  user,
}) => {
  const page = await openApp(user, '/profile');
  await page.getByRole('button', {name: 'Edit profile'}).click();
  await page.getByLabel('Bio').fill('Reads on the ferry.');
  await page.getByRole('button', {name: 'Add photo'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose from gallery'}).click();
  await (await fileChooser).setFiles('dev/branding/logo.png');
  await page.getByRole('button', {name: 'Change photo'}).waitFor();

  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Edit profile'}).waitFor();

  const viewerPage = await openApp(await createUser(), `/users/${user.id}`);
  await expect(viewerPage.getByText('Reads on the ferry.')).toBeVisible();
  await expect(viewerPage.locator('img[src*="/media/"]')).toHaveCount(1);
});

import {expect, test} from './support/fixtures';

test('a link opens its tab from a cold start', async ({user, openApp}) => {
  const page = await openApp(user, '/library');

  await expect(
    page.getByRole('tab', {name: 'Library', selected: true}),
  ).toBeVisible();
});

import {randomBytes} from 'node:crypto';
import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {PASSWORD} from './support/users';

const submitSignInForm = async (page: Page, email: string) => {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await page.getByRole('button', {name: 'Sign in'}).click();
};

test('a new account accepts the rules and sees the empty feed', async ({
  openApp,
}) => {
  const handle = `new_${randomBytes(4).toString('hex')}`;
  const page = await openApp(null);

  await page.getByRole('button', {name: 'Create account'}).click();
  await page.getByLabel('Display name').fill('Işıl Çağlar');
  await page.getByLabel('Handle').fill(handle);
  await expect(page.getByText(`@${handle} is available.`)).toBeVisible();
  await page.getByLabel('E-mail').fill(`${handle}@example.com`);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await page.getByRole('button', {name: 'City'}).click();
  await page.getByPlaceholder('Search cities').fill('eskisehir');
  await page.getByText('Eskişehir').click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'I accept the rules'}).click();

  await expect(
    page.getByText('Follow readers or join a club to fill your feed.'),
  ).toBeVisible();
});

test('a user signs in and stays signed in after a restart', async ({
  openApp,
  user,
}) => {
  const page = await openApp(null, '/sign-in');
  await submitSignInForm(page, ` ${user.email.toUpperCase()} `);
  await page.getByRole('tab', {name: 'Feed'}).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
});

test('a link opened while signed out is followed after signing in', async ({
  openApp,
  user,
}) => {
  const page = await openApp(null, '/outbox');

  await page.getByRole('button', {name: 'Sign in'}).click();
  await submitSignInForm(page, user.email);

  await expect(page.getByRole('heading', {name: 'Outbox'})).toBeVisible();
});

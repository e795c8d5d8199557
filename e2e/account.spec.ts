import {readFile} from 'node:fs/promises';

import {expect, test} from './support/fixtures';
import {waitForMail} from './support/mail';
import {API_URL} from './support/stack';
import {PASSWORD} from './support/users';

const CODE_PATTERN = /\d{8}/;

test('a mailed code resets the password and signs in', async ({
  openApp,
  user,
}) => {
  const page = await openApp(null, '/sign-in');
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('button', {name: 'Forgot your password?'}).click();
  await page.getByRole('button', {name: 'Send code'}).click();

  await page
    .getByLabel('Code', {exact: true})
    .fill(await waitForMail(user.email, CODE_PATTERN));
  await page.getByLabel('New password').fill('a-new-password');
  await page.getByRole('button', {name: 'Save and sign in'}).click();

  await expect(page.getByRole('tab', {name: 'Feed'})).toBeVisible();
});

test('a code mailed to the new address changes the e-mail', async ({
  openApp,
  user,
}) => {
  const newEmail = `new_${user.email}`;
  const page = await openApp(user, '/settings/account');
  await page.getByRole('button', {name: 'Change e-mail'}).click();
  await page.getByLabel('New e-mail').fill(newEmail);
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByRole('button', {name: 'Send code'}).click();

  await page
    .getByLabel('Code', {exact: true})
    .fill(await waitForMail(newEmail, CODE_PATTERN));
  await page.getByRole('button', {name: 'Confirm'}).click();

  await expect(page.getByText(newEmail, {exact: true})).toBeVisible();
  await expect(page.getByText('E-mail verified')).toBeVisible();
});

test('the export is one JSON file', async ({openApp, user}) => {
  const page = await openApp(user, '/settings/account');
  const download = page.waitForEvent('download');

  await page.getByRole('button', {name: 'Export my data'}).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content)).toMatchObject({
    account: {email: user.email},
    records: {posts: []},
  });
});

test('deleting the account in the app signs out', async ({openApp, user}) => {
  const page = await openApp(user, '/settings/account-deletion');

  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await page.getByRole('button', {name: 'Delete for good'}).click();

  await expect(
    page.getByRole('button', {name: 'Create account'}),
  ).toBeVisible();
  await expect(page.getByText('Thank you for reading with us')).toBeVisible();
});

test('the web form deletes an account without the app', async ({
  createPage,
  user,
}) => {
  const page = await createPage(null);
  await page.goto(`${API_URL}/account-deletion?locale=en`);

  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByLabel('I understand').check();
  await page.getByRole('button', {name: 'Delete my account'}).click();

  await expect(
    page.getByRole('heading', {name: 'Your account is deleted'}),
  ).toBeVisible();
});

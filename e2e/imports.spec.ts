import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {createUser} from './support/users';

const GOODREADS_EXPORT = [
  'Title,Author,ISBN13,My Rating,Date Read,Exclusive Shelf',
  'Dava,Franz Kafka,"=""9789754063745""",0,2021/05/25,read',
  'Tante Rosa,Sevgi Soysal,"=""""",5,,read',
  'Tutunamayanlar,Oğuz Atay,"=""""",0,,did-not-finish',
].join('\n');

const openFileChooser = async (page: Page) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a file'}).click();
  return fileChooser;
};

test('a Goodreads export fills the shelf after its preview', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user, '/shelf-import');

  const fileChooser = await openFileChooser(page);
  await fileChooser.setFiles({
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(GOODREADS_EXPORT),
  });
  await page.getByRole('radio', {name: 'Want to read'}).click();
  await page.getByRole('button', {name: 'Import 3 books'}).click();
  await page.getByRole('button', {name: 'Go to my shelf'}).click();

  await expect(
    page.getByRole('tab', {name: 'Read 2', exact: true}),
  ).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Want to read 1'})).toBeVisible();
});

test('pasted ISBNs are shelved, and their export imports into another account', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user, '/shelf-import');
  await page.getByRole('button', {name: 'Paste ISBNs'}).click();
  await page.getByLabel('ISBN list').fill('978-975-406-374-5\n9789754700114');
  await page.getByRole('button', {name: 'Find the books'}).click();
  await page.getByRole('button', {name: 'Import 2 books'}).click();
  await page.getByRole('button', {name: 'Start a new import'}).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Export my shelf'}).click();
  const exportPath = await (await download).path();
  const otherPage = await openApp(await createUser(), '/shelf-import');
  await (await openFileChooser(otherPage)).setFiles(exportPath);

  await expect(otherPage.getByRole('tab', {name: 'Matched 2'})).toBeVisible();
});

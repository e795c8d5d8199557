import {
  createBook,
  getBook,
  suggestBook,
} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';
import {createModerator} from './support/users';

test('a moderator approves a suggestion', async ({user, openApp}) => {
  const {client} = user;
  const body = {title: 'Kiralık Konak', authors: ['Yakup Kadri Karaosmanoğlu']};
  const {data: book} = await suggestBook({client, body});
  const page = await openApp(await createModerator(), '/moderation/catalog');

  await page.getByRole('tab', {name: 'Suggestions'}).click();
  await page
    .getByRole('group', {name: book.title})
    .getByRole('button', {name: 'Approve'})
    .click();

  await expect(page.getByText('1 book added to the Library')).toBeVisible();
  const {data: approvedBook} = await getBook({client, path: {bookId: book.id}});
  expect(approvedBook.status).toBe('published');
});

test('a correction changes the book once a moderator applies it', async ({
  user,
  openApp,
}) => {
  const moderator = await createModerator();
  const body = {title: 'Gölgesizler', authors: ['Hasan Ali Toptaş']};
  const {data: book} = await createBook({client: moderator.client, body});
  const userPage = await openApp(user, `/books/${book.id}/correction`);

  await userPage.getByRole('textbox', {name: 'Pages'}).fill('240');
  await userPage.getByRole('button', {name: 'Send'}).click();
  await userPage.getByText('Thank you!').waitFor();
  const page = await openApp(moderator, '/moderation/catalog');
  await page.getByRole('tab', {name: 'Corrections'}).click();
  await page
    .getByRole('group', {name: book.title})
    .getByRole('button', {name: 'Apply'})
    .click();

  await expect(page.getByText('Correction applied')).toBeVisible();
  const {data: correctedBook} = await getBook({
    client: user.client,
    path: {bookId: book.id},
  });
  expect(correctedBook.pages).toBe(240);
});

test('a merged duplicate resolves to the record that stays', async ({
  openApp,
}) => {
  const moderator = await createModerator();
  const {client} = moderator;
  const body = {title: 'Tuhaf Bir Kadın', authors: ['Leylâ Erbil']};
  const {data: duplicate} = await createBook({client, body});
  const {data: target} = await createBook({
    client,
    body: {...body, year: 1971},
  });
  const page = await openApp(
    moderator,
    `/moderation/book-editor?bookId=${duplicate.id}`,
  );

  await page.getByRole('button', {name: 'Merge into another record'}).click();
  await page.getByRole('button', {name: '1971'}).click();
  await page.getByRole('button', {name: 'Merge', exact: true}).click();

  await expect(page.getByText('Records merged')).toBeVisible();
  const {data: book} = await getBook({client, path: {bookId: duplicate.id}});
  expect(book.id).toBe(target.id);
});

import type {Page} from '@playwright/test';

import {
  searchBooks,
  setShelfEntry,
  suggestBook,
} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';
import {createUser} from './support/users';

const openSearchResult = async (page: Page, query: string, title: string) => {
  // The browse rows list the same titles until the results replace them.
  const browseHeading = page.getByText('Newly added');
  await expect(browseHeading).toBeVisible();
  await page.getByRole('searchbox').fill(query);
  await expect(browseHeading).toBeHidden();
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
};

const submitSuggestion = async (page: Page, isbn: string) => {
  await page
    .getByRole('textbox', {name: 'Title', exact: true})
    .fill('Germinal');
  await page.getByRole('textbox', {name: 'Author'}).fill('Émile Zola');
  await page.getByRole('textbox', {name: 'ISBN'}).fill(isbn);
  await page.getByRole('button', {name: 'Send suggestion'}).click();
};

test('rating a book found by ISBN shelves it as read and joins its average', async ({
  user,
  openApp,
}) => {
  // No other test knows this ISBN, so none changes its totals.
  const isbn13 = '9780804429573';
  const {client} = await createUser();
  const {data: book} = await suggestBook({
    client,
    body: {isbn13, title: 'Martin Eden', authors: ['Jack London']},
  });
  await setShelfEntry({client, path: {bookId: book.id}, body: {rating: 3}});
  const page = await openApp(user, '/library');
  await openSearchResult(page, isbn13, book.title);
  await expect(page.getByText('1 rating')).toBeVisible();

  const stars = page.getByRole('slider', {name: 'Your rating'});
  const width = await stars.evaluate(element => element.clientWidth);
  await stars.click({position: {x: width * 0.85, y: 20}});

  await expect(page.getByText('2 ratings')).toBeVisible();
  await expect(page.getByText('3.8', {exact: true})).toBeVisible();
  await expect
    .poll(
      async () => (await searchBooks({client, query: {q: isbn13}})).data.items,
    )
    .toMatchObject([{ratingSum: 7.5, ratingCount: 2}]);
  const shelfPage = await openApp(user, '/shelf?shelf=read');
  await expect(
    shelfPage.getByRole('button', {name: /^Martin Eden.*4\.5/}),
  ).toBeVisible();
});

test('a suggestion with a bad ISBN checksum shows an error and saves nothing', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user, '/book-suggestion');
  const bookRequests: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/books')) {
      bookRequests.push(request.method());
    }
  });

  await submitSuggestion(page, '9780000000001');

  await expect(page.getByText('This ISBN is not valid.')).toBeVisible();
  expect(bookRequests).toEqual([]);
});

test('suggesting a known ISBN opens the existing record', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user, '/book-suggestion');

  await submitSuggestion(page, '978-975-363-802-9');

  await expect(
    page.getByRole('heading', {name: 'Kürk Mantolu Madonna'}),
  ).toBeVisible();
});

test('a translator search leads to that edition, which can be switched', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user, '/library');
  await openSearchResult(page, 'mazlum beyhn', 'Suç ve Ceza');
  await page.getByRole('button', {name: 'Add to shelf', exact: true}).click();
  await page.getByRole('radio', {name: 'Want to read'}).click();
  await page.getByRole('button', {name: 'OK', exact: true}).click();

  await page
    .getByRole('button', {name: 'Switch edition Which edition'})
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Karbon Kitaplar/})
    .click();

  await expect(page.getByText('9786057803917')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Want to read', exact: true}),
  ).toBeVisible();
});

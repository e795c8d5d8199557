import {
  getBook,
  searchBooks,
  setShelfEntry,
} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';

test('a shelf change made offline shows at once and is sent on reconnecting', async ({
  user,
  openApp,
}) => {
  const {client} = user;
  const {data} = await searchBooks({client, query: {q: 'calikusu'}});
  const path = {bookId: data.items[0]!.id};
  await setShelfEntry({client, path, body: {shelf: 'want'}});
  const page = await openApp(user, '/shelf?shelf=want');
  await page.getByRole('button', {name: 'List view'}).click();
  await page.getByRole('button', {name: 'Want to read: Çalıkuşu'}).click();
  await page.context().setOffline(true);

  await page.getByRole('radio', {name: 'Reading'}).click();
  await page.getByRole('button', {name: 'OK', exact: true}).click();
  await expect(page.getByRole('tab', {name: /Reading\W+1/})).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getBook({client, path})).data.shelfEntry?.shelf)
    .toBe('reading');
});

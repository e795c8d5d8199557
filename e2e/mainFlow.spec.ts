import {randomBytes} from 'node:crypto';
import type {Page} from '@playwright/test';

import {generateClubName} from './support/clubs';
import {expect, test} from './support/fixtures';
import {PASSWORD} from './support/users';

const ISBN = '9789753638029';
const TITLE = 'Kürk Mantolu Madonna';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

const getVisibleText = (page: Page, text: string) =>
  page.getByText(text).filter({visible: true}).first();

const signUp = async (page: Page, handle: string) => {
  await getButton(page, 'Create account').click();
  await page.getByLabel('Display name').fill('Işıl Çağlar');
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('E-mail').fill(`${handle}@example.com`);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await getButton(page, 'Continue').click();
  await getButton(page, 'I accept the rules').click();
};

const openBookByIsbn = async (page: Page) => {
  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(page.getByText('Newly added')).toBeVisible();
  await page.getByRole('searchbox').fill(ISBN);
  await expect(page.getByText('Newly added')).toBeHidden();
  await getButton(page, new RegExp(`^${TITLE}`)).click();
  await expect(page.getByRole('heading', {name: TITLE})).toBeVisible();
};

const openClubsFromBook = async (page: Page) => {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', {name: 'Clubs'}).click();
};

const sendMessage = async (page: Page, text: string) => {
  await page.getByRole('textbox', {name: 'Write a message'}).fill(text);
  await getButton(page, 'Send').click();
};

test('a new user reviews a book, and a second user reads the review, joins their club and chats', async ({
  user,
  openApp,
}) => {
  test.slow();
  const handle = `new_${randomBytes(4).toString('hex')}`;
  const reviewText = `A quiet novel, says ${handle}`;
  const clubName = generateClubName();
  const ownerPage = await openApp(null);
  const memberPage = await openApp(user);

  await test.step('sign up', () => signUp(ownerPage, handle));

  await test.step('rate and review the book', async () => {
    await openBookByIsbn(ownerPage);
    const stars = ownerPage.getByRole('slider', {name: 'Your rating'});
    const width = await stars.evaluate(element => element.clientWidth);
    await stars.click({position: {x: width * 0.85, y: 20}});
    await getButton(ownerPage, 'Write review').click();
    await ownerPage.getByLabel('Post text').fill(reviewText);
    const postResponse = ownerPage.waitForResponse(
      response =>
        response.url().endsWith('/posts') && response.status() === 201,
    );
    await getButton(ownerPage, 'Post').click();

    expect(await (await postResponse).json()).toMatchObject({
      kind: 'review',
      rating: 4.5,
      book: {isbn13: ISBN, shelfEntry: {shelf: 'read', rating: 4.5}},
    });
  });

  await test.step('create a club', async () => {
    await openClubsFromBook(ownerPage);
    await getButton(ownerPage, 'New club').click();
    await ownerPage.getByRole('textbox', {name: 'Club name'}).fill(clubName);
    await getButton(ownerPage, 'Create club').click();
    await ownerPage.getByRole('tab', {name: 'Chat'}).click();
  });

  await test.step('read the review as the second user', async () => {
    await openBookByIsbn(memberPage);

    await expect(getVisibleText(memberPage, reviewText)).toBeVisible();
  });

  await test.step('join the club', async () => {
    await openClubsFromBook(memberPage);
    await getButton(memberPage, 'Search clubs').click();
    await memberPage.getByRole('searchbox').fill(clubName);
    await memberPage.getByRole('button').filter({hasText: clubName}).click();
    await memberPage.getByRole('heading', {name: clubName}).waitFor();
    await getButton(memberPage, 'Join').click();

    await expect(memberPage.getByText('Welcome to the club')).toBeVisible();
  });

  await test.step('chat in both directions', async () => {
    await memberPage.getByRole('tab', {name: 'Chat'}).click();
    await sendMessage(memberPage, 'Merhaba!');
    await expect(getVisibleText(ownerPage, 'Merhaba!')).toBeVisible();
    await sendMessage(ownerPage, 'Hoş geldin!');

    await expect(getVisibleText(memberPage, 'Hoş geldin!')).toBeVisible();
  });
});

import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';

import {createPost, getFeed} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';
import {pickPhotos, SAMPLE_PHOTO_PATH} from './support/photos';
import {API_URL} from './support/stack';
import {dragTouches} from './support/touches';
import {createUser, type TestUser} from './support/users';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

const listFeedPosts = async ({client}: TestUser) =>
  (await getFeed({client})).data.items;

const publishThought = async ({client}: TestUser, text: string) => {
  const headers = {'Idempotency-Key': randomUUID()};
  return (await createPost({client, headers, body: {text}})).data;
};

const writeDraft = async (page: Page, text: string, photoCount = 0) => {
  await getButton(page, 'New post').click();
  await page.getByLabel('Post text').fill(text);
  if (photoCount > 0) {
    await pickPhotos(
      getButton(page, 'Choose from gallery'),
      Array(photoCount).fill(SAMPLE_PHOTO_PATH),
    );
    await getButton(page, `Remove photo ${photoCount}`).waitFor();
  }
};

test('a thought takes four photos, refuses a fifth and leads the feed', async ({
  user,
  openApp,
}) => {
  await publishThought(user, 'An earlier thought');
  const page = await openApp(user);
  await writeDraft(page, 'Four photos', 4);
  await getButton(page, 'Choose from gallery').click();
  await expect(
    page.getByText('A post can have at most 4 photos.'),
  ).toBeVisible();

  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Like, 0 likes')).toHaveCount(2);
  await expect(page.getByRole('button', {name: /^Photo \d of 4$/})).toHaveCount(
    4,
  );
  const newerBox = await page
    .getByRole('article')
    .getByText('Four photos')
    .boundingBox();
  const earlierBox = await page.getByText('An earlier thought').boundingBox();
  expect(newerBox!.y).toBeLessThan(earlierBox!.y);
});

test('a post written offline is published once on reconnecting', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await page.getByText('It’s quiet here').waitFor();
  await page.context().setOffline(true);
  await writeDraft(page, 'Written on the ferry', 1);
  await getButton(page, 'Post').click();
  await expect(page.getByRole('article')).toContainText(
    /Queued.*Written on the ferry/,
  );

  await page.context().setOffline(false);

  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);
  expect(await listFeedPosts(user)).toMatchObject([
    {text: 'Written on the ferry', photoKeys: [expect.any(String)]},
  ]);
});

test('a response lost after commit gives one post', async ({user, openApp}) => {
  const page = await openApp(user);
  await page.route(
    `${API_URL}/posts`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await writeDraft(page, 'Sent twice');

  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);
  expect(await listFeedPosts(user)).toHaveLength(1);
});

test('an edit of a refused post that had committed is published', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await page.route(
    `${API_URL}/posts`,
    async route => route.fulfill({response: await route.fetch(), status: 403}),
    {times: 1},
  );
  await writeDraft(page, 'Original');
  await getButton(page, 'Post').click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Post text').fill('Revised');

  await getButton(page, 'Post').click();

  await expect
    .poll(() => listFeedPosts(user))
    .toMatchObject([{text: 'Revised'}]);
});

test('a review of a searched book rates it on the shelf', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await writeDraft(page, 'A novel for long walks');
  await page.getByRole('radio', {name: 'Review'}).click();
  await page.getByRole('button', {name: 'Choose the book to review'}).click();
  await page.getByRole('searchbox').fill('aylak adam');
  await page.getByRole('button', {name: 'Aylak Adam'}).click();
  await page.getByRole('slider').click({position: {x: 145, y: 20}});

  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Like, 0 likes')).toBeVisible();
  expect(await listFeedPosts(user)).toMatchObject([
    {
      rating: 5,
      book: {title: 'Aylak Adam', shelfEntry: {shelf: 'read', rating: 5}},
    },
  ]);
});

test('following an author from a post fills the feed', async ({
  user,
  openApp,
}) => {
  const post = await publishThought(await createUser(), 'Worth following');
  const page = await openApp(user, `/posts/${post.id}`);

  await getButton(page, `Follow ${post.author.displayName}`).click();
  await getButton(page, 'Back').click();

  await expect(page.getByLabel('Your comment')).toBeHidden();
  await expect(page.getByRole('article')).toContainText('Worth following');
});

test('a suggested mention in a comment links to the profile', async ({
  user,
  openApp,
}) => {
  const mentioned = await createUser();
  const post = await publishThought(user, 'Who has read it?');
  const page = await openApp(user, `/posts/${post.id}`);
  await page
    .getByLabel('Your comment')
    .pressSequentially(`Ask @${mentioned.handle.slice(0, -1)}`);
  await page.getByRole('button', {name: `@${mentioned.handle}`}).click();
  await getButton(page, 'Send comment').click();

  await page.getByRole('link', {name: `@${mentioned.handle}`}).click();

  await expect(page).toHaveURL(`/users?handle=${mentioned.handle}`);
});

test.describe('in the photo viewer', () => {
  const CENTER = {x: 195, y: 420};
  const PINCH_PATHS = [
    {from: {x: 160, y: 420}, to: {x: 40, y: 420}},
    {from: {x: 230, y: 420}, to: {x: 350, y: 420}},
  ];

  const openViewer = async (page: Page) => {
    await writeDraft(page, 'One photo', 1);
    await getButton(page, 'Post').click();
    await getButton(page, 'Like, 0 likes').waitFor();
    await getButton(page, 'Photo 1 of 1').click();
    const photo = page.getByRole('img', {name: 'Photo 1 of 1'});
    const image = photo.locator('img').first();
    await image.waitFor();
    return {page, photo, getBox: async () => (await image.boundingBox())!};
  };

  test('a double tap zooms the photo', async ({user, openApp}) => {
    const {page, photo, getBox} = await openViewer(await openApp(user));

    await photo.dblclick();

    await expect
      .poll(async () => (await getBox()).width)
      .toBeGreaterThan(2 * page.viewportSize()!.width);
  });

  test('a pinched photo can be dragged to its edge', async ({
    user,
    openApp,
  }) => {
    const {page, getBox} = await openViewer(await openApp(user));
    await dragTouches(page, PINCH_PATHS);
    await expect.poll(async () => (await getBox()).x).toBeLessThan(-100);

    await dragTouches(page, [{from: {x: 10, y: 420}, to: {x: 380, y: 420}}]);

    await expect.poll(async () => (await getBox()).x).toBeCloseTo(0);
  });

  test('a downward drag closes the photo', async ({user, openApp}) => {
    const {page, photo} = await openViewer(await openApp(user));

    await dragTouches(page, [{from: CENTER, to: {...CENTER, y: 700}}]);

    await expect(photo).toBeHidden();
  });
});

test('pressing the active tab scrolls the feed to the top', async ({
  user,
  openApp,
}) => {
  for (const text of ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Last']) {
    await publishThought(user, `${text} thought${'\nand more'.repeat(5)}`);
  }
  const page = await openApp(user, '/feed');
  const newestPost = page.getByText('Last thought');
  await newestPost.hover();
  await page.mouse.wheel(0, 500);
  await expect(newestPost).not.toBeInViewport();

  await page.getByRole('tab', {name: 'Feed'}).click();

  await expect(newestPost).toBeInViewport();
});

import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';

import {
  createPost,
  createReport,
  followUser,
  getCurrentUser,
  startConversation,
} from '../src/services/api/generated/sdk.gen';
import {expect, test} from './support/fixtures';
import {createModerator, createUser, type TestUser} from './support/users';

const publishPost = async ({client, handle}: TestUser) => {
  const headers = {'Idempotency-Key': randomUUID()};
  const body = {text: `A post by ${handle}`};
  return (await createPost({client, headers, body})).data;
};

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

const clickDecision = (page: Page, author: TestUser, name: string) =>
  page
    .getByRole('group', {name: author.displayName})
    .getByRole('button', {name})
    .click();

test('a removed post shows its author a notice and leaves the feed', async ({
  user,
  openApp,
}) => {
  const author = await createUser();
  const post = await publishPost(author);
  await followUser({client: user.client, path: {userId: author.id}});
  const reporterPage = await openApp(user, '/feed');

  await clickButton(reporterPage, 'Post options');
  await clickButton(reporterPage, 'Report');
  await reporterPage.getByRole('radio', {name: 'Harassment'}).click();
  await clickButton(reporterPage, 'Send report');
  await clickButton(reporterPage, 'Done');
  const moderatorPage = await openApp(await createModerator(), '/moderation');
  await clickDecision(moderatorPage, author, 'Remove');

  await expect(reporterPage.getByText(post.text)).toBeHidden();
  const authorPage = await openApp(author, '/feed');
  await expect(
    authorPage.getByText('Removed for breaking community rules'),
  ).toBeVisible();
});

test('a block hides posts both ways and prevents direct messages', async ({
  user,
  openApp,
}) => {
  const blocked = await createUser();
  const blockerPost = await publishPost(user);
  const blockedPost = await publishPost(blocked);
  await followUser({client: user.client, path: {userId: blocked.id}});
  await followUser({client: blocked.client, path: {userId: user.id}});
  const blockedPage = await openApp(blocked, '/feed');
  await blockedPage.getByText(blockerPost.text).waitFor();
  const blockerPage = await openApp(user, '/feed');

  await blockerPage.getByRole('button', {name: 'Post options'}).first().click();
  await clickButton(blockerPage, /^Block/);

  await expect(blockerPage.getByText(blockedPost.text)).toBeHidden();
  await expect(blockedPage.getByText(blockerPost.text)).toBeHidden();
  await expect(
    startConversation({client: blocked.client, body: {userId: user.id}}),
  ).rejects.toThrow('not_found');
  await blockedPage.goto(`/users/${user.id}`);
  await expect(blockedPage.getByRole('button', {name: 'Report'})).toBeVisible();
  await expect(
    blockedPage.getByRole('button', {name: 'Message', exact: true}),
  ).toBeHidden();
});

test('a suspended user’s comment is refused with the end date', async ({
  user,
  openApp,
}) => {
  const reporter = await createUser();
  const post = await publishPost(reporter);
  await createReport({
    client: reporter.client,
    body: {targetType: 'user', targetId: user.id, reason: 'bullying'},
  });
  const page = await openApp(user, `/posts/${post.id}`);
  const input = page.getByRole('textbox', {name: 'Your comment'});
  await input.fill('An unsent comment');
  const moderatorPage = await openApp(await createModerator(), '/moderation');
  await clickDecision(moderatorPage, user, 'Suspend');
  await clickButton(moderatorPage, 'For 7 days');
  await moderatorPage.getByText('Suspended for 7 days').waitFor();

  await clickButton(page, 'Send comment');

  const {data: account} = await getCurrentUser({client: user.client});
  const endDate = await page.evaluate(
    time =>
      new Date(time).toLocaleDateString('en-GB', {
        day: 'numeric',
        month: 'long',
      }),
    String(account.suspendedUntil),
  );
  await expect(page.getByRole('alert')).toContainText(
    `Your account is suspended until ${endDate}`,
  );
  await expect(input).toHaveValue('An unsent comment');
});

test('a moderator clears several pages with one tap a report', async ({
  user,
  openApp,
}) => {
  const reporters = [await createUser(), await createUser()];
  const reportCount = 24;
  for (const {client} of reporters) {
    for (let index = 0; index < reportCount / reporters.length; index++) {
      const {id: targetId} = await publishPost(user);
      await createReport({
        client,
        body: {targetType: 'post', targetId, reason: 'spam'},
      });
    }
  }
  const page = await openApp(await createModerator(), '/moderation');
  const cards = page.getByRole('group', {name: user.displayName});

  for (let index = 0; index < reportCount; index++) {
    const countsResponse = page.waitForResponse('**/moderation/queue-counts');
    await cards.getByRole('button', {name: 'Dismiss'}).first().click();
    await countsResponse;
  }

  await expect(cards).toHaveCount(0);
});

import type {Page} from '@playwright/test';

import {createClub, joinClub} from '../src/services/api/generated/sdk.gen';
import {getClubChannel} from '../src/services/chat/channels';
import {interceptSocket, sendMessages} from './support/chat';
import {expect, test} from './support/fixtures';
import {createUser, type TestUser} from './support/users';

const createClubWithMember = async (member: TestUser) => {
  const owner = await createUser();
  const {data: club} = await createClub({
    client: owner.client,
    body: {name: `Club of ${owner.handle}`, visibility: 'open'},
  });
  await joinClub({client: member.client, path: {clubId: club.id}, body: {}});
  return {
    owner,
    channel: getClubChannel(club),
    link: `/clubs/${club.id}?tab=chat`,
  };
};

const buildTexts = (count: number): string[] =>
  Array.from({length: count}, (_, index) => `Message ${index + 1}`);

const getInput = (page: Page) =>
  page.getByRole('textbox', {name: 'Write a message'});

const getList = (page: Page) => page.getByTestId('message-list');

const getMessage = (page: Page, text: string) =>
  getList(page).getByText(text, {exact: true});

const sendText = async (page: Page, text: string) => {
  await getInput(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
};

const scrollList = async (page: Page, distance: number) => {
  await getList(page).hover();
  await page.mouse.wheel(0, distance);
};

/** The rendered numbered messages from top to bottom; the DOM order differs. */
const listRenderedTexts = (page: Page): Promise<string[]> =>
  getList(page)
    .getByText(/^Message \d+$/)
    .evaluateAll(elements =>
      elements
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(element => element.textContent),
    );

test('members see typing, a reply, a reaction and a deletion live', async ({
  user,
  openApp,
}) => {
  const {owner, link} = await createClubWithMember(user);
  const memberPage = await openApp(user, link);
  const ownerPage = await openApp(owner, link);
  await ownerPage.getByText('No messages yet').waitFor();

  await getInput(memberPage).fill('Which');
  await expect(
    ownerPage.getByText(`${user.displayName} is typing…`),
  ).toBeVisible();

  await sendText(memberPage, 'Which translation?');
  await getMessage(ownerPage, 'Which translation?').click();
  await ownerPage.getByRole('button', {name: 'Reply'}).click();
  await sendText(ownerPage, 'The first one');
  await expect(getMessage(memberPage, 'Which translation?')).toHaveCount(2);

  await getMessage(memberPage, 'The first one').click();
  await memberPage.getByRole('button', {name: 'Thanks'}).click();
  await expect(ownerPage.getByLabel('Reactions: Thanks 1')).toBeVisible();

  await getMessage(ownerPage, 'The first one').click();
  await ownerPage.getByRole('button', {name: 'Delete'}).click();
  await ownerPage
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();
  await expect(
    getMessage(memberPage, 'This message was deleted'),
  ).toBeVisible();
});

test('a photo and a shared book reach another member', async ({
  user,
  openApp,
}) => {
  const {owner, link} = await createClubWithMember(user);
  const page = await openApp(user, link);

  await page.getByRole('button', {name: 'Add to message'}).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'gallery'}).click();
  await (await fileChooser).setFiles('dev/branding/logo.png');
  await sendText(page, '');
  await page.getByRole('button', {name: 'Add to message'}).click();
  await page.getByRole('button', {name: 'Share a book'}).click();
  await page.getByPlaceholder(/ISBN/).fill('9789753638029');
  await page.getByRole('button', {name: 'Kürk Mantolu Madonna'}).click();
  await sendText(page, '');

  const ownerList = getList(await openApp(owner, link));
  await expect(ownerList.getByRole('button', {name: 'Photo'})).toBeVisible();
  await expect(
    ownerList.getByRole('button', {name: /^Kürk Mantolu Madonna/}).first(),
  ).toBeVisible();
});

test('a reconnect shows 100 missed messages once each, in order', async ({
  user,
  openApp,
}) => {
  const {owner, channel, link} = await createClubWithMember(user);
  const texts = buildTexts(101);
  await sendMessages(owner, channel, texts.slice(0, 1));
  const page = await openApp(user, link);
  await getMessage(page, 'Message 1').waitFor();
  await page.context().setOffline(true);
  await page.getByText('Chat is unavailable').waitFor();
  await sendMessages(owner, channel, texts.slice(1));

  await page.context().setOffline(false);

  await expect(getMessage(page, 'Message 101')).toBeInViewport();
  const seenTexts = new Set<string>();
  while (seenTexts.size < texts.length) {
    const renderedTexts = await listRenderedTexts(page);
    // Recycled rows stay rendered off screen, so the texts need not be consecutive.
    expect(renderedTexts).toEqual(
      texts.filter(text => renderedTexts.includes(text)),
    );
    renderedTexts.forEach(text => seenTexts.add(text));
    await scrollList(page, -500);
  }
});

test('an older page loads without moving the messages', async ({
  user,
  createPage,
}) => {
  const {channel, link} = await createClubWithMember(user);
  await sendMessages(user, channel, buildTexts(60));
  const page = await createPage(user);
  let releasePage: (() => void) | undefined;
  await interceptSocket(page, {
    toApp: (frame, app) => {
      if (!frame.includes('"Message 1"')) {
        return frame;
      }
      releasePage = () => app.send(frame);
      return null;
    },
  });
  await page.goto(link);
  const anchor = getMessage(page, 'Message 23');
  await expect(async () => {
    await scrollList(page, -1000);
    await expect(getList(page).getByRole('progressbar')).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
    expect(releasePage).toBeDefined();
  }).toPass({intervals: [0]});
  await anchor.hover();
  const positionBefore = await anchor.boundingBox();

  releasePage?.();

  await getMessage(page, 'Message 21').waitFor();
  await expect.poll(() => anchor.boundingBox()).toEqual(positionBefore);
});

test('a chat opens at the unread divider and announces newer messages', async ({
  user,
  openApp,
}) => {
  const {owner, channel, link} = await createClubWithMember(user);
  await sendMessages(user, channel, buildTexts(20));
  await sendMessages(owner, channel, buildTexts(30));
  const page = await openApp(user, link);
  await expect(page.getByText('30 unread messages')).toBeInViewport();

  await sendMessages(owner, channel, ['Latest']);
  await page.getByRole('button', {name: '1 new message'}).click();

  await expect(getMessage(page, 'Latest')).toBeInViewport();
});

test('the announcement leads to its message far back in the history', async ({
  user,
  openApp,
}) => {
  const {owner, channel, link} = await createClubWithMember(user);
  await sendMessages(owner, channel, ['Page 190 by Thursday']);
  const page = await openApp(owner, link);
  await getMessage(page, 'Page 190 by Thursday').click();
  await page.getByRole('button', {name: 'Pin as announcement'}).click();
  await sendMessages(owner, channel, buildTexts(100));
  await page.reload();

  await page.getByRole('button', {name: 'Announcement: Page 190'}).click();
  await page.getByRole('button', {name: 'Show in chat'}).click();

  await expect(getMessage(page, 'Page 190 by Thursday')).toBeInViewport();
});

test('a link leads to its message far back in the history', async ({
  user,
  openApp,
}) => {
  const {channel, link} = await createClubWithMember(user);
  await sendMessages(user, channel, buildTexts(70));

  const page = await openApp(user, `${link}&messageSequence=25`);

  await expect(getMessage(page, 'Message 25')).toBeInViewport();
});

test('reading on one device clears the badge on another', async ({
  user,
  openApp,
}) => {
  const {owner, channel, link} = await createClubWithMember(user);
  const firstDevice = await openApp(user, '/clubs');
  const clubsTab = firstDevice.getByRole('tab', {name: /^Clubs/});
  await clubsTab.waitFor();
  await sendMessages(owner, channel, buildTexts(3));
  await expect(clubsTab).toHaveAccessibleName('Clubs, 3 unread');

  await openApp(user, link);

  await expect(clubsTab).toHaveAccessibleName('Clubs');
});

test('a message from a stranger waits under Requests until accepted', async ({
  user,
  openApp,
}) => {
  const sender = await createUser();
  const senderPage = await openApp(sender, '/messages/new');
  const page = await openApp(user, '/messages');
  await senderPage.getByPlaceholder('Name or handle').fill(user.handle);
  await senderPage.getByRole('button', {name: user.displayName}).click();
  await sendText(senderPage, 'Hello there');

  await page.getByRole('button', {name: 'Requests'}).click();
  await page.getByRole('button', {name: sender.displayName}).click();
  await page.getByRole('button', {name: 'Accept'}).click();
  await sendText(page, 'Welcome');

  await expect(getMessage(senderPage, 'Welcome')).toBeVisible();
});

test('swiping a message to the right starts a reply', async ({
  user,
  openApp,
}) => {
  const {channel, link} = await createClubWithMember(user);
  await sendMessages(user, channel, ['Thursday?']);
  const page = await openApp(user, link);
  await getMessage(page, 'Thursday?').hover();
  const {y = 0} = (await getMessage(page, 'Thursday?').boundingBox()) ?? {};

  await page.mouse.move(60, y);
  await page.mouse.down();
  await page.mouse.move(180, y, {steps: 8});
  await page.mouse.up();

  await expect(page.getByRole('button', {name: 'Cancel reply'})).toBeVisible();
});

import type {Page} from '@playwright/test';

import {joinClub} from '../src/services/api/generated/sdk.gen';
import {createTestClub} from './support/clubs';
import {expect, test} from './support/fixtures';
import {createUser} from './support/users';

const TITLE = 'Suç ve Ceza';
// The club's edition has 687 pages, and the other edition 768.
const CLUB_EDITION_ISBN = '9789754589023';
const NOTE_TEXT = 'The confession is coming';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).click();

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', {name, exact: true}).fill(text);

const pickBook = async (page: Page, searchText: string, title = searchText) => {
  await page.getByRole('searchbox').fill(searchText);
  await clickButton(page, new RegExp(`^${title}`));
};

const savePage = async (page: Page, pageNumber: number) => {
  await fillField(page, 'Your page', String(pageNumber));
  await clickButton(page, 'Save');
};

const finishBook = async (page: Page, rating: number) => {
  await clickButton(page, 'Update your page');
  await clickButton(page, 'Last page');
  await clickButton(page, 'Save');
  const stars = page.getByRole('slider', {name: 'Your rating'});
  const width = await stars.evaluate(element => element.clientWidth);
  await stars.click({position: {x: (width * (rating - 0.25)) / 5, y: 20}});
  await clickButton(page, 'Mark as read');
};

test('three readers on two editions nominate, vote, read, annotate, meet and finish', async ({
  user,
  openApp,
}) => {
  test.slow();
  const club = await createTestClub(user);
  const chatPath = `/clubs/${club.id}?tab=chat`;
  const openAsNewMember = async () => {
    const newMember = await createUser();
    await joinClub({
      client: newMember.client,
      path: {clubId: club.id},
      body: {},
    });
    return openApp(newMember, chatPath);
  };
  const member = await openAsNewMember();
  const otherEditionMember = await openAsNewMember();
  const owner = await openApp(user, `/clubs/${club.id}`);

  await test.step('nominate', async () => {
    await clickButton(owner, 'Start a poll');
    await clickButton(owner, 'Add a book');
    await pickBook(owner, 'Aylak Adam');
    await owner.getByText('Let members nominate').click();
    await clickButton(owner, 'Post in the chat');

    await clickButton(member, 'Nominate');
    await pickBook(member, CLUB_EDITION_ISBN, TITLE);
  });

  await test.step('vote', async () => {
    await member.getByRole('radio', {name: TITLE}).click();
    await otherEditionMember.getByRole('radio', {name: TITLE}).click();
    await owner.getByRole('radio', {name: 'Aylak Adam'}).click();
    await expect(
      owner.getByRole('radio', {name: `${TITLE} · 2 votes`}),
    ).toBeVisible();

    await clickButton(owner, 'Close now');
    await clickButton(owner, 'Close the poll');
    await clickButton(owner, 'Start reading');
    await expect(owner.getByText(`Now reading: ${TITLE}`)).toBeVisible();
  });

  await test.step('read', async () => {
    for (const page of [member, otherEditionMember]) {
      await page.goto(`/clubs/${club.id}`);
      await clickButton(page, 'Update your page');
    }
    await savePage(member, 200);
    await clickButton(otherEditionMember, 'I am reading another edition');
    await clickButton(otherEditionMember, /Karbon Kitaplar/);
    await savePage(otherEditionMember, 223);
    await expect(
      otherEditionMember.getByText('You: p. 223 / 768'),
    ).toBeVisible();
  });

  await test.step('annotate', async () => {
    await clickButton(otherEditionMember, 'Margin notes');
    await clickButton(member, 'Margin notes');
    await clickButton(member, 'Leave a note');
    await fillField(member, 'Your note', NOTE_TEXT);
    await clickButton(member, 'Share the note');
    await expect(
      otherEditionMember.getByText('1 note is waiting ahead'),
    ).toBeVisible();
    await expect(otherEditionMember.getByText(NOTE_TEXT)).toHaveCount(0);

    await clickButton(otherEditionMember, 'Update your page');
    await savePage(otherEditionMember, 224);
    await expect(
      otherEditionMember.getByText('1 margin note opened'),
    ).toBeVisible();
    await expect(otherEditionMember.getByText('p. ~224')).toBeVisible();

    await clickButton(otherEditionMember, new RegExp(NOTE_TEXT));
    await fillField(otherEditionMember, 'Write a reply', 'Not so soon');
    await clickButton(otherEditionMember, 'Send');
    await expect(member.getByText('1 reply')).toBeVisible();
  });

  await test.step('meet', async () => {
    await clickButton(owner, 'Add to message');
    await clickButton(owner, 'Start a poll');
    await owner.getByRole('radio', {name: 'Meeting date'}).click();
    await owner.getByText('Let members nominate').click();
    await clickButton(owner, 'Post in the chat');

    await otherEditionMember.goto(chatPath);
    await clickButton(otherEditionMember, 'Nominate');
    await clickButton(otherEditionMember, 'Add');
    await otherEditionMember.getByRole('checkbox', {name: '0 votes'}).click();
    await owner.getByRole('checkbox', {name: '1 vote'}).click();
    await clickButton(owner, 'Close now');
    await clickButton(owner, 'Close the poll');

    await clickButton(owner, 'Create the meeting');
    await fillField(owner, 'Title', 'Closing meeting');
    await fillField(owner, 'Location', 'Moda');
    await clickButton(owner, 'Create event');
    await clickButton(owner, /^Margin notes/);
    await expect(owner.getByText('1 note is waiting ahead')).toBeVisible();
  });

  await test.step('finish', async () => {
    await otherEditionMember.goto(`/clubs/${club.id}`);
    await finishBook(otherEditionMember, 3);
    await finishBook(member, 4);
    await finishBook(owner, 5);
    await expect(owner.getByText(NOTE_TEXT)).toBeVisible();

    await clickButton(owner, 'More options');
    await clickButton(owner, 'Finish the reading');
    await owner
      .getByRole('alertdialog')
      .getByRole('button', {name: 'Finish the reading'})
      .click();
    await expect(owner.getByText('4.0 · 3 members')).toBeVisible();
  });
});

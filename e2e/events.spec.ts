import {readFile} from 'node:fs/promises';

import {joinClub, setRsvp} from '../src/services/api/generated/sdk.gen';
import {createTestClub, createTestEvent} from './support/clubs';
import {expect, test} from './support/fixtures';
import {createUser, type TestUser} from './support/users';

/** The owner holds the only seat, and `member` belongs to the club. */
const createFullEvent = async (member: TestUser) => {
  const owner = await createUser();
  const club = await createTestClub(owner);
  const {id: eventId} = await createTestEvent(owner, club, {capacity: 1});
  await setRsvp({
    client: owner.client,
    path: {eventId},
    body: {answer: 'going'},
  });
  await joinClub({client: member.client, path: {clubId: club.id}, body: {}});
  return {owner, eventId};
};

test('acceptance check 8: a full event refuses another RSVP', async ({
  user,
  openApp,
}) => {
  const {eventId} = await createFullEvent(user);
  const page = await openApp(user, `/events/${eventId}`);

  await page.getByRole('button', {name: 'Going', exact: true}).click();

  await expect(page.getByText('Event full')).toBeVisible();
});

test('a waiting member receives the freed seat', async ({user, openApp}) => {
  const {owner, eventId} = await createFullEvent(user);
  const page = await openApp(user, `/events/${eventId}`);
  await page.getByRole('button', {name: 'Going', exact: true}).click();
  await page.getByRole('button', {name: 'Join the waitlist'}).click();
  await expect(page.getByText('You’re number 1 on the waitlist')).toBeVisible();

  await setRsvp({
    client: owner.client,
    path: {eventId},
    body: {answer: 'not_going'},
  });

  await expect(
    page.getByRole('button', {name: 'Your answer: Going'}),
  ).toBeVisible();
});

test('a new event is listed in its club', async ({user, openApp}) => {
  const club = await createTestClub(user);
  const page = await openApp(user, `/clubs/${club.id}`);

  await page.getByRole('button', {name: 'Create event'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Close reading');
  await page.getByRole('textbox', {name: 'Location'}).fill('Moda');
  await page.getByRole('button', {name: 'Create event'}).click();
  await expect(
    page.getByRole('heading', {name: 'Close reading'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('button', {name: 'Close reading'})).toBeVisible();
});

test('an event is exported as an iCalendar file', async ({user, openApp}) => {
  const event = await createTestEvent(user, await createTestClub(user));
  const page = await openApp(user, `/events/${event.id}`);
  const download = page.waitForEvent('download');

  await page.getByRole('button', {name: 'Add to calendar'}).click();

  const filePath = await (await download).path();
  expect(await readFile(filePath, 'utf8')).toContain('SUMMARY:January meeting');
});

import {screen} from '@testing-library/react-native';

import {storeClub, storeEvent} from '../../../dev/testing/clubs';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

it('locks the chat for a non-member', async () => {
  await renderApp({link: `clubs/${storeClub(null).id}?tab=chat`});

  expect(await screen.findByText('Chat is for members')).toBeOnTheScreen();
});

it('returns from the chat to the club', async () => {
  await renderApp({link: `clubs/${storeClub({}).id}`});
  await pressControl('tab', 'Chat');
  await screen.findByLabelText('Write a message');

  await pressButton('Back');

  expect(await screen.findByRole('tab', {name: 'Events'})).toBeSelected();
});

it('leads from an open poll to the chat', async () => {
  const club = storeClub({}, {openPoll: {kind: 'book', messageSequence: 1}});
  await renderApp({link: `clubs/${club.id}`});

  await pressButton('Vote');

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

it('shows the rules', async () => {
  await renderApp({link: `clubs/${storeClub(null, {rules: 'Be kind'}).id}`});

  await pressButton(/About and rules/);

  expect(await screen.findByText('Be kind')).toBeOnTheScreen();
});

it('separates past events from upcoming ones', async () => {
  const club = storeClub({});
  storeEvent({club, startsAt: '2020-01-01T10:00:00Z'});

  await renderApp({link: `clubs/${club.id}`});

  expect(await screen.findByText('Past')).toBeOnTheScreen();
  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('shows on an event’s card that the user is on its waitlist', async () => {
  const club = storeClub({});
  storeEvent({club, waitlistPosition: 2});

  await renderApp({link: `clubs/${club.id}`});

  expect(await screen.findByText('On the waitlist')).toBeOnTheScreen();
});

it('says that the members of an approval club are private', async () => {
  api.failRoute('listClubMembers', {status: 403, code: 'members_only'});

  await renderApp({
    link: `clubs/${storeClub(null, {visibility: 'approval'}).id}?tab=members`,
  });

  expect(await screen.findByText('Members only')).toBeOnTheScreen();
});

it('keeps the note when the request fails', async () => {
  api.failRoute('joinClub');
  await renderApp({
    link: `clubs/${storeClub(null, {visibility: 'approval'}).id}`,
  });
  await pressButton('Request to join');
  await fillField('Note', 'Hello');

  await pressButton('Send request');

  await screen.findByText('Try again');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hello');
});

it('withdraws a request', async () => {
  const club = storeClub({state: 'requested'}, {visibility: 'approval'});
  await renderApp({link: `clubs/${club.id}`});

  await pressButton('Request sent');
  await pressButton('Withdraw request');

  expect(await screen.findByText('Request to join')).toBeOnTheScreen();
});

it('offers a removed member no way to join', async () => {
  await renderApp({link: `clubs/${storeClub({state: 'removed'}).id}`});

  await screen.findByText(/You were removed/);

  expect(screen.queryByText('Join')).toBeNull();
});

it('leaves the club after a confirmation', async () => {
  await renderApp({link: `clubs/${storeClub({}).id}`});
  await pressButton('More options');
  await pressButton('Leave club');
  await screen.findByText('Leave this club?');

  await pressButton('Leave club');

  expect(await screen.findByText('Join')).toBeOnTheScreen();
});

it('offers deletion to an owner who leaves a club without other members', async () => {
  await renderApp({link: `clubs/${storeClub({role: 'owner'}).id}`});
  await pressButton('More options');

  await pressButton('Leave club');

  await screen.findByText('There is no other member');
  expect(screen.getByRole('button', {name: 'Delete club'})).toBeOnTheScreen();
});

it('returns to the list after deleting the club', async () => {
  await renderApp({link: `clubs/${storeClub({role: 'owner'}).id}`});
  await pressButton('More options');
  await pressButton('Delete club');
  await screen.findByText('Delete this club?');

  await pressButton('Delete club');

  expect(
    await screen.findByText('Reading is better together'),
  ).toBeOnTheScreen();
});

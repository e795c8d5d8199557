import {screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildPoll, buildPollOption} from '../../../dev/api/fixtures/polls';
import {storeMessage} from '../../../dev/testing/chat';
import {storeClub} from '../../../dev/testing/clubs';
import {pressButton, pressControl} from '../../../dev/testing/interactions';
import {storeReading} from '../../../dev/testing/readings';
import {api, renderApp} from '../../../dev/testing/renderApp';
import type {Poll} from '../../services/api/generated/types.gen';
import {getClubChannel} from '../../services/chat/channels';

const BOOK_OPTION = buildPollOption({book: buildBook({title: 'Huzur'})});
const DECIDED_POLL = {
  isClosed: true,
  options: [BOOK_OPTION],
  winnerOptionId: BOOK_OPTION.id,
};

const renderPoll = async (
  overrides: Partial<Poll> = {},
  club = storeClub({role: 'admin'}),
) => {
  const poll = buildPoll({clubId: club.id, ...overrides});
  api.records.polls.push(poll);
  storeMessage({channel: getClubChannel(club), kind: 'poll', poll});
  await renderApp({link: `clubs/${club.id}?tab=chat`});
  return poll;
};

it('shows a vote before the server answers', async () => {
  api.hangRoute('setPollVotes');
  await renderPoll();

  await pressControl('radio', /Aylak Adam/);

  expect(
    await screen.findByRole('radio', {name: 'Aylak Adam · 1 vote'}),
  ).toBeChecked();
});

it('takes back a vote that the server refuses', async () => {
  api.failRoute('setPollVotes', {status: 409, code: 'poll_closed'});
  await renderPoll();

  await pressControl('radio', /Aylak Adam/);

  await screen.findByText('This poll has closed.');
  expect(
    await screen.findByRole('radio', {name: 'Aylak Adam · 0 votes'}),
  ).not.toBeChecked();
});

it('adds a date to the user’s earlier votes', async () => {
  const options = [
    buildPollOption({
      startsAt: '2040-01-10T12:00:00Z',
      hasOwnVote: true,
      voteCount: 1,
    }),
    buildPollOption({startsAt: '2040-01-20T12:00:00Z'}),
  ];
  await renderPoll({kind: 'date', options});

  await pressControl('checkbox', /0 votes/);

  await waitFor(() =>
    expect(api.getRequests('setPollVotes')[0]?.body.optionIds).toEqual(
      options.map(option => option.id),
    ),
  );
});

it('shows votes that the socket missed', async () => {
  const poll = await renderPoll({options: [BOOK_OPTION]});
  await screen.findByRole('radio');
  poll.voterCount = 7;

  api.disconnectSockets();

  expect(await screen.findByText(/^7 voters/)).toBeOnTheScreen();
});

it('lets an admin break a tie', async () => {
  await renderPoll({
    ...DECIDED_POLL,
    winnerOptionId: null,
    tiedOptionIds: [BOOK_OPTION.id],
  });

  await pressButton('Choose the winner');
  await screen.findByRole('heading', {name: 'Choose the winner'});
  await pressControl('radio', /Huzur/);

  expect(
    await screen.findByRole('radio', {name: /Huzur.*Winner/}),
  ).toBeOnTheScreen();
});

it('starts the winning book with one press', async () => {
  await renderPoll(DECIDED_POLL);

  await pressButton('Start reading');

  expect(await screen.findByText('Now reading: Huzur')).toBeOnTheScreen();
});

it('asks before the winner replaces a current reading', async () => {
  await renderPoll(
    DECIDED_POLL,
    storeClub({role: 'admin'}, {currentReading: storeReading()}),
  );

  await pressButton('Start reading');

  await screen.findByText('Move on to the new book?');
  expect(api.getRequests('startReading')).toEqual([]);
});

it('does not offer a member to start the winner', async () => {
  await renderPoll(DECIDED_POLL, storeClub({role: 'member'}));

  await screen.findByText(/Poll closed/);

  expect(screen.queryByText('Start reading')).toBeNull();
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildChannel} from '../../../dev/api/fixtures/chat';
import {storeClub} from '../../../dev/testing/clubs';
import {pressButton, pressControl} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const getLastQuery = () => api.getRequests('listClubs').at(-1)?.query;

it('leads from the empty list to Discover', async () => {
  const club = storeClub(null);
  await renderApp({link: 'clubs'});

  await pressButton('Find a club');

  expect(await screen.findByText(club.name)).toBeOnTheScreen();
});

it.each([
  ['2100-01-23T12:00:00', 'Meets 23 January'],
  ['2020-01-23T12:00:00', 'Meeting now'],
])(
  'shows a next event that starts at %s as "%s"',
  async (startsAt, expectedText) => {
    storeClub({}, {nextEvent: {id: 'event', title: 'Meeting', startsAt}});

    await renderApp({link: 'clubs'});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the unread count of the chat on a card', async () => {
  const channel = `club:${storeClub({}).chatChannelId}`;
  api.setRoute('getChatUnreadCounts', () => ({
    requestCount: 0,
    channels: [buildChannel({channel, unreadCount: 7})],
  }));

  await renderApp({link: 'clubs'});

  expect(await screen.findByLabelText('7 unread')).toBeOnTheScreen();
});

it('searches by name', async () => {
  await renderApp({link: 'clubs'});

  await pressButton('Search clubs');
  fireEvent.changeText(
    await screen.findByPlaceholderText('Search clubs'),
    'rus',
  );

  await waitFor(() => expect(getLastQuery()).toEqual({q: 'rus'}));
});

it('combines the city and format filters', async () => {
  await renderApp({link: 'clubs?tab=discover'});

  await pressControl('checkbox', 'Online');
  await pressButton('All cities');
  await pressControl('radio', 'Ankara');

  await waitFor(() =>
    expect(getLastQuery()).toMatchObject({city: 'Ankara', format: 'online'}),
  );
});

it('joins an open club from its card', async () => {
  const club = storeClub(null);
  await renderApp({link: 'clubs?tab=discover'});

  await pressButton(`Join · ${club.name}`);

  expect(
    await screen.findByLabelText(`Open chat: ${club.name}`),
  ).toBeOnTheScreen();
});

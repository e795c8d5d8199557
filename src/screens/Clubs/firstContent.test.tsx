import {fireEvent, screen} from '@testing-library/react-native';

import {buildConversation} from '../../../dev/api/fixtures/chat';
import {storeClub, storeEvent} from '../../../dev/testing/clubs';
import {storeNote, storeReading} from '../../../dev/testing/readings';
import {api, renderApp} from '../../../dev/testing/renderApp';

beforeEach(() => {
  const club = storeClub(
    {},
    {id: 'club', name: 'Moda', description: 'A monthly novel'},
  );
  storeEvent({id: 'event', club, title: 'Meeting', description: 'Bring tea'});
  storeNote(storeReading({id: 'reading'}), {id: 'note', text: 'A note'});
  api.records.conversations.push(buildConversation({id: 'conversation'}));
});

it.each([
  ['clubs', 'listOwnClubs', 'Moda'],
  ['clubs?tab=discover', 'listClubs', 'Moda'],
  ['clubs/club', 'getClub', 'A monthly novel'],
  ['clubs/club/readings', 'listClubReadings', '1 note'],
  ['events/event', 'getEvent', 'Bring tea'],
  ['readings/reading/notes', 'getReading', /146/],
  ['readings/reading/schedule', 'getReading', /146/],
  ['notes/note', 'getNote', 'A note'],
  ['messages', 'listConversations', 'Mert Kaya'],
  ['conversations/conversation', 'getConversation', 'Mert Kaya'],
])(
  'shows the content of %s when only %s answers',
  async (link, route, text) => {
    api.hangOtherRoutes(route);

    await renderApp({link});

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it.each([
  ['clubs', 'getClub', 'Moda', 'A monthly novel'],
  ['clubs/club', 'getEvent', 'Meeting', 'Bring tea'],
])(
  'opens a row of %s before %s answers',
  async (link, route, rowName, text) => {
    api.hangRoute(route);
    await renderApp({link});

    fireEvent.press(await screen.findByText(rowName));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

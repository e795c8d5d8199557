import {act, screen, waitFor} from '@testing-library/react-native';

import {buildProfile} from '../../../dev/api/fixtures/users';
import {
  announceChange,
  CLUB_CHANNEL,
  renderClubChat,
  storeMessage,
} from '../../../dev/testing/chat';
import {pressButton} from '../../../dev/testing/interactions';
import {api} from '../../../dev/testing/renderApp';
import {setAppState} from '../../../dev/testing/systemEvents';

const listReadSequences = () =>
  api.getRequests('channel:read').map(({body}) => body.sequence);

const renderChatWithMessage = async () => {
  const message = storeMessage({text: 'İlk mesaj'});
  const services = await renderClubChat();
  await screen.findByText(message.text);
  return {message, services};
};

it('marks a live message as read', async () => {
  await renderChatWithMessage();

  api.emit('message:new', storeMessage());

  await waitFor(() => expect(listReadSequences()).toContain(2));
});

it('marks messages from the background as read only on returning', async () => {
  await renderChatWithMessage();
  await setAppState('background');
  for (const text of ['İkinci', 'Üçüncü']) {
    api.emit('message:new', storeMessage({text}));
    await screen.findByText(text);
  }

  await setAppState('active');

  await waitFor(() => expect(listReadSequences()).toEqual([1, 3]));
});

it('fetches a message whose event was lost', async () => {
  await renderChatWithMessage();
  storeMessage({text: 'Kaybolan'});

  api.emit('message:new', storeMessage());

  expect(await screen.findByText('Kaybolan')).toBeOnTheScreen();
});

it('repairs a missed deletion on reconnecting', async () => {
  const {message} = await renderChatWithMessage();
  message.isDeleted = true;

  api.disconnectSockets();

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
});

it('repairs a missed reaction on reconnecting', async () => {
  const {message} = await renderChatWithMessage();
  message.reactions = [{kind: 'heart', count: 2, isOwn: false}];

  api.disconnectSockets();

  expect(await screen.findByLabelText('Reactions: Heart 2')).toBeOnTheScreen();
});

it('says that chat is unavailable while the socket is down', async () => {
  const {services} = await renderChatWithMessage();

  act(() => services.connectivity.setOnline(false));

  expect(await screen.findByText('Chat is unavailable')).toBeOnTheScreen();
});

it('drops a message that is no longer visible', async () => {
  const {message} = await renderChatWithMessage();
  api.records.messages = [];

  announceChange(message);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('shows the removal notice in place of an own removed message', async () => {
  storeMessage({
    sender: buildProfile(api.records.currentUser),
    state: 'removed',
  });

  await renderClubChat();

  expect(
    await screen.findByText('Removed for breaking community rules'),
  ).toBeOnTheScreen();
});

it('shows who is typing until their message arrives', async () => {
  const {
    message: {sender},
  } = await renderChatWithMessage();
  api.emit('typing', {channel: CLUB_CHANNEL, user: sender, isTyping: true});
  await screen.findByText('Mert Kaya is typing…');

  api.emit('message:new', storeMessage({sender, text: 'Geldim'}));

  await screen.findByText('Geldim');
  expect(screen.queryByText(/is typing/)).toBeNull();
});

it('shows the unread divider', async () => {
  storeMessage();
  storeMessage();
  api.records.channelState = {unreadCount: 1};

  await renderClubChat();

  expect(await screen.findByText('1 unread message')).toBeOnTheScreen();
});

it('redacts a spoiler in its bubble, its quote and the pin', async () => {
  const spoiler = storeMessage({
    text: 'Katil uşak',
    isSpoiler: true,
    spoilerPage: 240,
    isPinned: true,
  });
  storeMessage({replyTo: spoiler});

  await renderClubChat();

  await screen.findByText('About p. 240');
  expect(screen.getAllByText('Spoiler · p. 240')).toHaveLength(2);
  expect(screen.queryByText(spoiler.text)).toBeNull();
});

it('reveals a spoiler on a tap', async () => {
  storeMessage({text: 'Katil uşak', isSpoiler: true});
  await renderClubChat();

  await pressButton('Show');

  expect(await screen.findByText('Katil uşak')).toBeOnTheScreen();
});

it('locks the chat when the server refuses to join it', async () => {
  await renderChatWithMessage();
  api.failRoute('channel:join', {status: 403, code: 'members_only'});

  api.disconnectSockets();

  expect(await screen.findByText(/members only/i)).toBeOnTheScreen();
});

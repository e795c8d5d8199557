import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  buildChannel,
  buildConversation,
  buildMessage,
} from '../../../dev/api/fixtures/chat';
import {buildProfile} from '../../../dev/api/fixtures/users';
import {
  findMessageInput,
  openMessageMenu,
  storeMessage,
} from '../../../dev/testing/chat';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';
import type {Conversation} from '../../services/api/generated/types.gen';
import {getConversationChannel} from '../../services/chat/channels';

const renderMessages = async (overrides: Partial<Conversation> = {}) => {
  const conversation = buildConversation(overrides);
  api.records.conversations.push(conversation);
  await renderApp({link: 'messages'});
  await waitForSocket();
  return conversation;
};

const openRequest = async () => {
  await renderMessages({isRequest: true});
  await pressButton('Requests');
  await pressButton('Mert Kaya');
};

it('updates a preview when a message arrives', async () => {
  const conversation = await renderMessages();
  await screen.findByText('No messages yet');
  const channel = getConversationChannel(conversation);
  const message = buildMessage({channel, text: 'Kitabı getiririm.'});
  conversation.lastMessage = message;

  api.emit('message:new', message);

  expect(await screen.findByText(message.text)).toBeOnTheScreen();
});

it('redacts a spoiler in a preview', async () => {
  await renderMessages({lastMessage: buildMessage({isSpoiler: true})});

  expect(await screen.findByText('Spoiler')).toBeOnTheScreen();
});

it('shows the text left in a conversation as a draft', async () => {
  await renderMessages();
  await pressButton('Mert Kaya');
  fireEvent.changeText(await findMessageInput(), 'Yarım kalan');

  await pressButton('Back');

  expect(await screen.findByText('Draft: Yarım kalan')).toBeOnTheScreen();
});

it('counts unmuted direct messages and requests on the tab', async () => {
  api.setRoute('getChatUnreadCounts', () => ({
    requestCount: 1,
    channels: [
      buildChannel({channel: 'dm:1', unreadCount: 2}),
      buildChannel({channel: 'dm:2', unreadCount: 10, isMuted: true}),
      buildChannel({channel: 'club:3', unreadCount: 20}),
    ],
  }));

  await renderMessages();

  expect(await screen.findByLabelText('Messages, 3 unread')).toBeOnTheScreen();
});

it('searches conversations on the server', async () => {
  await renderMessages();

  fireEvent.changeText(screen.getByLabelText('Search conversations'), 'mert');

  await waitFor(() =>
    expect(api.getRequests('listConversations').at(-1)?.query.q).toBe('mert'),
  );
});

it('starts a conversation with a user from the search', async () => {
  api.records.profiles.push(buildProfile({displayName: 'Zeynep Er'}));
  await renderMessages();
  await pressButton('New message');

  await pressButton('Zeynep Er');

  expect(await screen.findByText(/^Say hello/)).toBeOnTheScreen();
});

it('shows the input once a request is accepted', async () => {
  await openRequest();
  await screen.findByText('Mert Kaya wants to message you');
  expect(screen.queryByLabelText('Write a message')).toBeNull();

  await pressButton('Accept');

  expect(await findMessageInput()).toBeOnTheScreen();
});

it('offers no reply to a request, which has no input', async () => {
  const {text} = storeMessage();
  await openRequest();

  await openMessageMenu(text);

  await screen.findByRole('button', {name: 'Copy'});
  expect(screen.queryByRole('button', {name: 'Reply'})).toBeNull();
});

it('returns to the requests after deleting one', async () => {
  await openRequest();
  await pressButton('Delete');

  const dialog = await screen.findByLabelText('Delete this conversation?');
  fireEvent.press(within(dialog).getByRole('button', {name: 'Delete'}));

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

it('explains that a deleted user cannot be messaged', async () => {
  await renderMessages({peer: buildProfile({isDeleted: true})});

  await pressButton('Deleted reader');

  expect(await screen.findByText(/deleted their account/)).toBeOnTheScreen();
});

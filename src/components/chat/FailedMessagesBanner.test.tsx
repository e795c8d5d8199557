import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildConversation} from '../../../dev/api/fixtures/chat';
import {
  CHAT_CLUB,
  findMessageInput,
  renderClubChat,
  sendText,
} from '../../../dev/testing/chat';
import {pressButton} from '../../../dev/testing/interactions';
import {
  api,
  renderApp,
  restartApp,
  waitForSocket,
} from '../../../dev/testing/renderApp';

const MEMBERS_ONLY = {status: 403, code: 'members_only'};

const renderChatWithDraft = async () => {
  const services = await renderClubChat();
  fireEvent.changeText(await findMessageInput(), 'Yarım kalan');
  return services;
};

const openRefusedMessage = async () => {
  api.failRoute('message:send', MEMBERS_ONLY);
  const services = await renderClubChat();
  await sendText('Günaydın');
  await screen.findByLabelText(/· Not sent ·/);
  await restartApp(services, 'messages');
  await pressButton('Show');
  return services;
};

it('copies a refused message from the Messages tab', async () => {
  const services = await openRefusedMessage();

  await pressButton('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Günaydın');
});

it('disappears when its last message is deleted', async () => {
  await openRefusedMessage();

  await pressButton('Delete');

  await waitFor(() =>
    expect(screen.queryAllByText('1 unsent message').length).toBe(0),
  );
});

it('shows the draft of a chat that closed while the app was not running', async () => {
  const services = await renderChatWithDraft();
  api.failRoute('message:history', MEMBERS_ONLY);

  await restartApp(services, 'messages');
  await pressButton('Show');

  expect(await screen.findByText('Yarım kalan')).toBeOnTheScreen();
});

it('marks a draft as failed without sending it when the membership ends', async () => {
  await renderChatWithDraft();
  api.failRoute('message:history', MEMBERS_ONLY);

  api.emit('club:changed', {clubId: CHAT_CLUB.id});

  await screen.findByLabelText(/· Not sent ·/);
  expect(api.getRequests('message:send')).toEqual([]);
});

it('shows the draft of a conversation that a block closes', async () => {
  const conversation = buildConversation();
  api.records.conversations.push(conversation);
  await renderApp({link: `conversations/${conversation.id}`});
  fireEvent.changeText(await findMessageInput(), 'Yarım kalan');
  await waitForSocket();
  api.records.conversations = [];
  api.failRoute('message:history', {status: 404, code: 'not_found'});

  api.emit('block:changed', {userId: conversation.peer.id, isBlocked: true});
  await pressButton('Show');

  expect(await screen.findByText('Yarım kalan')).toBeOnTheScreen();
});

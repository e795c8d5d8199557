import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {buildMessage} from '../../../dev/api/fixtures/chat';
import {toPage} from '../../../dev/api/responses';
import {
  openMessageMenu,
  renderClubChat,
  storeMessage,
} from '../../../dev/testing/chat';
import {pressButton} from '../../../dev/testing/interactions';
import {api} from '../../../dev/testing/renderApp';

const TEXT = 'Perşembeye kadar s. 190';

const renderChat = async ({canModerate = false} = {}) => {
  storeMessage({text: TEXT});
  api.records.channelState = {canModerate};
  const services = await renderClubChat();
  await screen.findByText(TEXT);
  return services;
};

it('shows a reaction before the server confirms it', async () => {
  api.hangRoute('message:react');
  await renderChat();
  await openMessageMenu(TEXT);

  await pressButton('Heart');

  expect(await screen.findByLabelText('Reactions: Heart 1')).toBeOnTheScreen();
});

it('rolls back a reaction that the server refuses', async () => {
  api.failRoute('message:react', {status: 403, code: 'account_suspended'});
  await renderChat();
  await openMessageMenu(TEXT);

  await pressButton('Heart');

  await screen.findByText(/suspended/);
  await waitFor(() =>
    expect(screen.queryByLabelText(/^Reactions:/, {hidden: true})).toBeNull(),
  );
});

it('copies a message', async () => {
  const {clipboard} = await renderChat();
  await openMessageMenu(TEXT);

  await pressButton('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith(TEXT);
});

it('offers a member reporting, but no moderation', async () => {
  await renderChat();

  await openMessageMenu(TEXT);

  await screen.findByRole('button', {name: 'Report'});
  expect(screen.queryByRole('button', {name: /^(Delete|Pin)/})).toBeNull();
});

it('lets a club admin pin a message', async () => {
  await renderChat({canModerate: true});
  await openMessageMenu(TEXT);

  await pressButton('Pin as announcement');

  expect(
    await screen.findByLabelText(`Announcement: ${TEXT}`),
  ).toBeOnTheScreen();
});

it('lets a club admin delete a message after confirming', async () => {
  await renderChat({canModerate: true});
  await openMessageMenu(TEXT);
  await pressButton('Delete');

  const dialog = await screen.findByLabelText('Delete this message?');
  fireEvent.press(within(dialog).getByRole('button', {name: 'Delete'}));

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
});

it('fetches blocked messages only when a club admin asks', async () => {
  api.setRoute('listBlockedMessages', () =>
    toPage([buildMessage({text: 'Gizli mesaj'})]),
  );
  await renderChat({canModerate: true});
  await pressButton('Chat options');
  expect(api.getRequests('listBlockedMessages')).toEqual([]);

  await pressButton('Messages from blocked members');

  expect(await screen.findByText('Gizli mesaj')).toBeOnTheScreen();
});

it('offers to unmute a muted chat', async () => {
  await renderChat();
  await pressButton('Chat options');
  await pressButton('Mute');

  await pressButton('Chat options');

  expect(await screen.findByRole('button', {name: 'Unmute'})).toBeOnTheScreen();
});

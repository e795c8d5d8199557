import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildProfile} from '../../../dev/api/fixtures/users';
import {
  CHAT_CLUB,
  CLUB_CHAT_LINK,
  findMessageInput,
  openMessageMenu,
  renderClubChat,
  sendText,
  storeMessage,
} from '../../../dev/testing/chat';
import {storeClubMember} from '../../../dev/testing/clubs';
import {pressButton} from '../../../dev/testing/interactions';
import {api, restartApp} from '../../../dev/testing/renderApp';

const listSentBodies = () =>
  api.getRequests('message:send').map(({body}) => body);

const findSentMark = () => screen.findByLabelText(/· Sent ·/);

it('shows a message before the server acknowledges it', async () => {
  api.hangRoute('message:send');
  await renderClubChat();

  await sendText('Günaydın');

  expect(await screen.findByText('Günaydın')).toBeOnTheScreen();
  expect(screen.getByLabelText(/· Sending ·/)).toBeOnTheScreen();
});

it('retries a failed message under the same client id', async () => {
  api.failRoute('message:send');
  await renderClubChat();
  await sendText('Günaydın');
  await screen.findByLabelText(/· Not sent ·/);

  api.resetRoute('message:send');
  await pressButton('Try again');

  await findSentMark();
  const [firstBody, secondBody] = listSentBodies();
  expect(secondBody).toEqual(firstBody);
  expect(screen.getAllByText('Günaydın')).toHaveLength(1);
});

it('sends an unacknowledged message again after a restart', async () => {
  api.hangRoute('message:send');
  const services = await renderClubChat();
  await sendText('Günaydın');
  await waitFor(() => expect(listSentBodies()).toHaveLength(1));

  api.resetRoute('message:send');
  await restartApp(services, CLUB_CHAT_LINK);

  await findSentMark();
  const [firstBody, secondBody] = listSentBodies();
  expect(secondBody).toEqual(firstBody);
});

it('sends the messages written offline in order', async () => {
  const services = await renderClubChat();
  act(() => services.connectivity.setOnline(false));
  await sendText('Bir');
  await sendText('İki');

  act(() => services.connectivity.setOnline(true));

  await waitFor(() =>
    expect(listSentBodies().map(({text}) => text)).toEqual(['Bir', 'İki']),
  );
});

it('discards a failed message', async () => {
  api.failRoute('message:send');
  await renderClubChat();
  await sendText('Günaydın');

  await openMessageMenu('Günaydın');
  await pressButton('Delete');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

it('keeps typed text across a restart', async () => {
  const services = await renderClubChat();
  fireEvent.changeText(await findMessageInput(), 'Yarım kalan');

  await restartApp(services, CLUB_CHAT_LINK);

  expect(await findMessageInput()).toHaveDisplayValue('Yarım kalan');
});

it('cannot send more than 2,000 characters', async () => {
  await renderClubChat();

  fireEvent.changeText(await findMessageInput(), 'a'.repeat(2001));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('suggests only club members for a mention', async () => {
  storeClubMember(CHAT_CLUB, 'Zeynep');
  api.records.profiles.push(buildProfile({displayName: 'Zeki'}));
  await renderClubChat();

  fireEvent.changeText(await findMessageInput(), '@ze');

  expect(await screen.findByText('Zeynep')).toBeOnTheScreen();
  expect(screen.queryByText('Zeki')).toBeNull();
});

it('sends a reply with its target', async () => {
  const question = storeMessage({text: 'Hangi çeviri?'});
  await renderClubChat();
  await openMessageMenu(question.text);
  await pressButton('Reply');

  await sendText('İlki');

  await findSentMark();
  expect(listSentBodies()).toMatchObject([{replyToId: question.id}]);
});

it('uploads a photo, sends its key and deletes the local file', async () => {
  const services = await renderClubChat();
  await pressButton('Add to message');
  await pressButton(/gallery/i);
  await screen.findByRole('button', {name: 'Remove photo'});

  await pressButton('Send');

  await waitFor(() => expect(services.photos.deletePhoto).toHaveBeenCalled());
  expect(listSentBodies()).toMatchObject([{photoKey: expect.any(String)}]);
});

it('sends a spoiler mark with its page', async () => {
  await renderClubChat();
  await pressButton('Add to message');
  await pressButton('Mark as spoiler');
  fireEvent.changeText(await screen.findByLabelText('Page'), '240');
  await pressButton('Apply');

  await sendText('Sonunda dönüyor');

  await findSentMark();
  expect(listSentBodies()).toMatchObject([{isSpoiler: true, spoilerPage: 240}]);
});

it('replaces the input when the server reports a suspension', async () => {
  api.failRoute('message:send', {status: 403, code: 'account_suspended'});
  await renderClubChat();
  await screen.findByText('No messages yet');

  await sendText('Günaydın');

  expect(await screen.findByText(/cannot send messages/)).toBeOnTheScreen();
});

it('shows the input once a suspension has ended', async () => {
  Object.assign(api.records.currentUser, {
    status: 'suspended',
    suspendedUntil: '2020-01-01T00:00:00Z',
  });

  await renderClubChat();

  expect(await findMessageInput()).toBeOnTheScreen();
});

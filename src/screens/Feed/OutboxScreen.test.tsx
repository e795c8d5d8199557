import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {enqueueThought} from '../../../dev/testing/outbox';
import {api, renderApp} from '../../../dev/testing/renderApp';

const renderRefusedPost = async () => {
  api.failRoute('createPost', {status: 403, code: 'forbidden'});
  await renderApp({link: 'outbox'});
  await enqueueThought('Refused text');
  await screen.findByText('1 change couldn’t be sent');
  api.resetRoute('createPost');
};

it('counts the pending items in the offline banner', async () => {
  await renderApp({link: 'outbox', isOnline: false});

  await enqueueThought('First');
  await enqueueThought('Second');

  expect(screen.getByText('Offline · 2 changes waiting')).toBeOnTheScreen();
});

it('shows the reason of a refused item', async () => {
  await renderRefusedPost();

  expect(
    screen.getByText('Not sent · You don’t have permission to do that.'),
  ).toBeOnTheScreen();
});

it('sends a later item while a refused one stays', async () => {
  await renderRefusedPost();

  await enqueueThought('Later text');

  await waitFor(() =>
    expect(screen.queryByText('Later text')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Refused text')).toBeOnTheScreen();
});

it('retries a refused item', async () => {
  await renderRefusedPost();

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  await screen.findByText('Everything is sent');
  expect(api.getRequests('createPost')).toHaveLength(2);
});

it('opens a refused post in the composer', async () => {
  await renderRefusedPost();

  fireEvent.press(screen.getByRole('button', {name: 'Edit'}));

  expect(await screen.findByDisplayValue('Refused text')).toBeOnTheScreen();
});

it('discards an item after confirmation', async () => {
  await renderRefusedPost();

  fireEvent.press(screen.getByRole('button', {name: 'Discard'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Delete'}));

  await screen.findByText('Everything is sent');
  expect(api.getRequests('createPost')).toHaveLength(1);
});

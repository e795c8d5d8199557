import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import {submitForm} from '../../../dev/testing/submitForm';

const openEditor = async () => {
  await renderApp({link: 'profile'});
  fireEvent.press(await screen.findByRole('button', {name: 'Edit profile'}));
};

it('sends only the changed field and shows it on the profile', async () => {
  await openEditor();

  await submitForm({Bio: ' Reads on the ferry. '}, 'Save');

  expect(await screen.findByText('Reads on the ferry.')).toBeOnTheScreen();
  expect(api.getRequests('updateCurrentUser')[0]?.body).toEqual({
    bio: 'Reads on the ferry.',
  });
});

it('refuses a bio of 301 characters', async () => {
  await openEditor();

  await submitForm({Bio: 'a'.repeat(301)}, 'Save');

  expect(await screen.findByText(/300 characters/)).toBeOnTheScreen();
  expect(api.getRequests('updateCurrentUser')).toHaveLength(0);
});

it('saves from the retry toast after a network failure', async () => {
  api.failRoute('updateCurrentUser', {status: 0});
  await openEditor();
  await submitForm({'Display name': 'Elif Su'}, 'Save');
  const retryButton = await screen.findByRole('button', {name: 'Try again'});

  api.resetRoute('updateCurrentUser');
  fireEvent.press(retryButton);

  expect(
    await screen.findByRole('heading', {name: 'Elif Su'}),
  ).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  await openEditor();
  fireEvent.changeText(await screen.findByLabelText('Bio'), 'Unsaved');

  fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it.each(['Display name', 'Bio'])(
  'asks before saving a flagged term in %s',
  async label => {
    api.records.flaggedTerms.push('aptal');
    await openEditor();

    await submitForm({[label]: 'Aptal'}, 'Save');
    await screen.findByText('Want to take another look?');
    expect(api.getRequests('updateCurrentUser')).toHaveLength(0);
    await pressButton('Send anyway');

    await waitFor(() =>
      expect(api.getRequests('updateCurrentUser')).toHaveLength(1),
    );
  },
);

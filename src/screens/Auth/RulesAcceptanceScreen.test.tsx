import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';

beforeEach(() => {
  api.records.currentUser.rulesAcceptedAt = null;
});

it('opens the feed once the rules are accepted', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', {name: 'I accept the rules'}));

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('lets a user who declines sign out', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(
    await screen.findByRole('button', {name: 'Create account'}),
  ).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests('signOut')).toHaveLength(1));
});

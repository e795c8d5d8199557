import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';
import {submitForm} from '../../../dev/testing/submitForm';

const PASSWORDS = {
  'Current password': 'old-password',
  'New password': 'new-password',
};

const openAccountRow = async (title: string) => {
  const services = await renderApp({link: 'settings/account'});
  fireEvent.press(screen.getByText(title));
  return services;
};

it('shares the export as a JSON file', async () => {
  const {files} = await openAccountRow('Export my data');

  await waitFor(() =>
    expect(files.shareTextFile).toHaveBeenCalledWith({
      fileName: 'derkenar-account.json',
      mimeType: 'application/json',
      content: expect.stringContaining('elif@example.com'),
    }),
  );
});

it('signs out other devices after a confirmation', async () => {
  await openAccountRow('Sign out other devices');

  fireEvent.press(await screen.findByRole('button', {name: 'Sign them out'}));

  expect(
    await screen.findByText('Your other devices are signed out.'),
  ).toBeOnTheScreen();
});

it('returns to the account after a password change', async () => {
  await openAccountRow('Change password');

  await submitForm(PASSWORDS, 'Save');

  expect(await screen.findByText('Export my data')).toBeOnTheScreen();
  expect(api.getRequests('changePassword')[0]?.body).toEqual({
    password: 'old-password',
    newPassword: 'new-password',
  });
});

it('shows an incorrect password at its field', async () => {
  api.failRoute('changePassword', {status: 403, code: 'incorrect_password'});
  await openAccountRow('Change password');

  await submitForm(PASSWORDS, 'Save');

  expect(
    await screen.findByHintText('This password isn’t right.'),
  ).toHaveDisplayValue('old-password');
});

it('shows the address as verified after its code', async () => {
  api.records.currentUser.emailVerifiedAt = null;
  await openAccountRow('Verify your e-mail');
  fireEvent.press(await screen.findByRole('button', {name: 'Send code'}));

  await submitForm({Code: '12345678'}, 'Confirm');

  expect(await screen.findByText('E-mail verified')).toBeOnTheScreen();
});

it('refuses a change to the current address', async () => {
  await openAccountRow('Change e-mail');

  await submitForm(
    {'New e-mail': 'Elif@example.com', 'Current password': 'old-password'},
    'Send code',
  );

  expect(
    await screen.findByText('You already use this address.'),
  ).toBeOnTheScreen();
});

it('returns from the code step to a mistyped address', async () => {
  await openAccountRow('Change e-mail');
  await submitForm(
    {'New e-mail': 'eilf@example.com', 'Current password': 'old-password'},
    'Send code',
  );

  fireEvent.press(await screen.findByText('Use another address'));

  expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(
    'eilf@example.com',
  );
});

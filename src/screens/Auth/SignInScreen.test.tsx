import {fireEvent, screen} from '@testing-library/react-native';

import {SESSION_TOKEN} from '../../../dev/api/fixtures/auth';
import {api, renderApp} from '../../../dev/testing/renderApp';
import {submitSignInForm} from '../../../dev/testing/authForms';

const renderSignIn = () => renderApp({isSignedIn: false, link: 'sign-in'});

it('opens the feed after signing in', async () => {
  await renderSignIn();

  submitSignInForm();

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('stores the token only in the keystore', async () => {
  const services = await renderSignIn();

  submitSignInForm();
  await screen.findByRole('tab', {name: 'Feed'});

  expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN);
  expect([...services.keyValueStorage.items.values()].join()).not.toContain(
    SESSION_TOKEN,
  );
});

it('shows why the server refused the credentials', async () => {
  api.failRoute('signIn', {status: 401, code: 'invalid_credentials'});
  await renderSignIn();

  submitSignInForm();

  expect(
    await screen.findByText('Incorrect e-mail or password.'),
  ).toBeOnTheScreen();
});

it('signs in from the retry toast after a network failure', async () => {
  api.failRoute('signIn', {status: 0});
  await renderSignIn();
  submitSignInForm();
  await screen.findByText('Couldn’t reach the server.');

  api.resetRoute('signIn');
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

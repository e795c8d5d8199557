import {act, screen, waitFor} from '@testing-library/react-native';

import {buildCurrentUser, SESSION_TOKEN} from '../../dev/api/fixtures/auth';
import {signInFromWelcome} from '../../dev/testing/authForms';
import {createFakeServices} from '../../dev/testing/createFakeServices';
import {enqueueThought} from '../../dev/testing/outbox';
import {
  api,
  renderApp,
  restartApp,
  waitForSocket,
} from '../../dev/testing/renderApp';
import {openLink} from '../../dev/testing/systemEvents';
import {getCurrentUser} from '../services/api/generated/sdk.gen';
import {endSession} from './sessionStore';

const EXPIRY_NOTICE = 'Your session has ended. Sign in again to continue.';

const revokeSession = () =>
  api.failRoute('getCurrentUser', {status: 401, code: 'unauthorized'});

const expireSession = async () => {
  revokeSession();
  await act(() => expect(getCurrentUser()).rejects.toThrow());
  api.resetRoute('getCurrentUser');
};

const signOutOffline = async () => {
  const services = await renderApp({isOnline: false});
  api.failRoute('signOut', {status: 0});
  await act(() => endSession(services));
  api.resetRoute('signOut');
  return services;
};

it('stays signed out after an offline sign-out and a restart', async () => {
  const services = await signOutOffline();

  await restartApp(services);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

it('revokes the session of an offline sign-out on reconnecting', async () => {
  const services = await signOutOffline();
  await restartApp(services);

  act(() => services.connectivity.setOnline(true));

  await waitFor(async () =>
    expect(await services.tokenStorage.getToken()).toBeNull(),
  );
  expect(api.getRequests('signOut')[1]).toMatchObject({
    headers: {authorization: `Bearer ${SESSION_TOKEN}`},
  });
});

it('hides the deletion notice after a restart', async () => {
  const services = await renderApp({isSignedIn: false});
  await act(() => endSession(services, 'deletion'));

  await restartApp(services);

  expect(screen.queryByText(/Your account is deleted/)).toBeNull();
});

it('stays signed in when the app starts without reaching the server', async () => {
  api.failRoute('getCurrentUser', {status: 0});

  await renderApp();
  await waitFor(() =>
    expect(api.getRequests('getCurrentUser')).toHaveLength(2),
  );

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeOnTheScreen();
});

it('resumes a session from the token alone', async () => {
  await restartApp(createFakeServices({apiUrl: api.url, token: SESSION_TOKEN}));

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeOnTheScreen();
});

it('signs out with a notice after a 401', async () => {
  const services = await renderApp();

  await expireSession();

  expect(await screen.findByText(EXPIRY_NOTICE)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

it('signs out when the server disconnects a revoked session', async () => {
  await renderApp();
  await waitForSocket();

  revokeSession();
  api.disconnectSockets();

  expect(await screen.findByText(EXPIRY_NOTICE)).toBeOnTheScreen();
});

it('keeps the outbox of an expired session for the same account', async () => {
  await renderApp({isOnline: false});
  await enqueueThought('Unsent');
  await expireSession();

  await signInFromWelcome();
  await openLink('derkenar://outbox');

  expect(await screen.findByText('Unsent')).toBeOnTheScreen();
});

it('hides the outbox of an expired session from the next account', async () => {
  await renderApp({isOnline: false});
  await enqueueThought('Unsent');
  await expireSession();
  api.records.currentUser = buildCurrentUser({handle: 'mertk'});

  await signInFromWelcome();
  await openLink('derkenar://outbox');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('removes the stored query cache when the session ends', async () => {
  const {keyValueStorage} = await renderApp();
  const cacheKey = `account:${api.records.currentUser.id}:queries`;
  await waitFor(() => expect(keyValueStorage.items.has(cacheKey)).toBe(true));

  await expireSession();

  expect(keyValueStorage.items.has(cacheKey)).toBe(false);
});

it('shows the end date of a suspension', async () => {
  Object.assign(api.records.currentUser, {
    status: 'suspended',
    suspendedUntil: '2099-03-15T12:00:00Z',
  });

  await renderApp({link: 'outbox'});

  expect(
    screen.getByText(/suspended until 1[56] March 2099/),
  ).toBeOnTheScreen();
});

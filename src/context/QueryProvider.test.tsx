import {act, screen, waitFor} from '@testing-library/react-native';

import {buildCurrentUser} from '../../dev/api/fixtures/auth';
import {buildPost} from '../../dev/api/fixtures/posts';
import {signInFromWelcome} from '../../dev/testing/authForms';
import {api, renderApp, restartApp} from '../../dev/testing/renderApp';
import {endSession} from '../stores/sessionStore';

const readStorage = services =>
  [...services.keyValueStorage.items.values()].join();

const renderCachedFeed = async () => {
  api.records.posts.push(buildPost({text: 'Cached post'}));
  const services = await renderApp();
  await waitFor(() => expect(readStorage(services)).toContain('Cached post'));
  return services;
};

it('shows the cached feed under the banner after an offline cold start', async () => {
  const services = await renderCachedFeed();
  services.connectivity.setOnline(false);

  await restartApp(services);

  expect(await screen.findByText('Cached post')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('shows the cached feed before any response arrives', async () => {
  const services = await renderCachedFeed();
  api.hangRoute('getFeed');
  api.hangRoute('getCurrentUser');

  await restartApp(services);

  expect(await screen.findByText('Cached post')).toBeOnTheScreen();
});

it('leaves nothing of the cached feed to the next account', async () => {
  const services = await renderCachedFeed();
  await act(() => endSession(services));
  api.records.currentUser = buildCurrentUser({handle: 'mertk'});
  api.hangRoute('getFeed');

  await signInFromWelcome();

  expect(screen.queryByText('Cached post')).not.toBeOnTheScreen();
  expect(readStorage(services)).not.toContain('Cached post');
});

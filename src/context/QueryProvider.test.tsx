import {act, screen, waitFor} from '@testing-library/react-native';

import {buildCurrentUser} from '../../dev/api/fixtures/auth';
import {buildBook} from '../../dev/api/fixtures/books';
import {buildPost} from '../../dev/api/fixtures/posts';
import {buildShelfEntry} from '../../dev/api/fixtures/shelf';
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

it.each([
  ['the shelf', () => 'shelf', 'Huzur'],
  ['the Library', () => 'library', 'Huzur'],
  ['a viewed book', book => `books/${book.id}`, 'A love story'],
])('opens %s after an offline cold start', async (_name, getLink, text) => {
  const book = buildBook({
    title: 'Huzur',
    description: 'A love story',
    shelfEntry: buildShelfEntry(),
  });
  api.records.books.push(book);
  const services = await renderApp({link: getLink(book)});
  await waitFor(() => expect(readStorage(services)).toContain(text));
  services.connectivity.setOnline(false);

  await restartApp(services, getLink(book));

  expect(await screen.findByText(text)).toBeOnTheScreen();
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

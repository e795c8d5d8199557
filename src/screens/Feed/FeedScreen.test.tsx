import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {buildPost} from '../../../dev/api/fixtures/posts';
import {toPage} from '../../../dev/api/responses';
import {storeEvent} from '../../../dev/testing/clubs';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import {setAppState} from '../../../dev/testing/systemEvents';
import PostList from '../../components/posts/PostList';

const renderFeed = async () => {
  api.records.posts.push(buildPost({text: 'Older post'}));
  const services = await renderApp();
  await screen.findByText('Older post');
  return services;
};

const addNewerPost = () =>
  api.records.posts.unshift(
    buildPost({text: 'Newer post', createdAt: '2026-02-01T09:00:00Z'}),
  );

const pullToRefresh = () =>
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

const scrollDown = () =>
  fireEvent.scroll(screen.UNSAFE_getByType(PostList), {
    nativeEvent: {
      contentOffset: {y: 900},
      contentSize: {height: 5000},
      layoutMeasurement: {height: 800},
    },
  });

it('explains how to fill an empty feed', async () => {
  await renderApp();

  expect(
    await screen.findByText('Follow readers or join a club to fill your feed.'),
  ).toBeOnTheScreen();
});

it('shows public posts on the Discover tab', async () => {
  api.setRoute('getDiscoverFeed', () =>
    toPage([buildPost({text: 'Public post'})]),
  );
  await renderFeed();

  fireEvent.press(screen.getByRole('tab', {name: 'Discover'}));

  expect(await screen.findByText('Public post')).toBeOnTheScreen();
});

it('loads new posts on pull-to-refresh', async () => {
  await renderFeed();
  addNewerPost();

  pullToRefresh();

  expect(await screen.findByText('Newer post')).toBeOnTheScreen();
});

it('keeps the posts when a refresh fails', async () => {
  await renderFeed();
  api.failRoute('getFeed');

  pullToRefresh();

  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.getByText('Older post')).toBeOnTheScreen();
});

it('defers new posts to the pill while the list is scrolled', async () => {
  await renderFeed();
  scrollDown();
  addNewerPost();
  await setAppState('background');
  await setAppState('active');
  await screen.findByRole('button', {name: 'New posts'});
  expect(screen.queryByText('Newer post')).toBeNull();

  await pressButton('New posts');

  expect(await screen.findByText('Newer post')).toBeOnTheScreen();
});

it('hides the pill when a refetch does not find the polled post', async () => {
  await renderFeed();
  addNewerPost();
  await setAppState('background');
  await setAppState('active');
  const pill = await screen.findByRole('button', {name: 'New posts'});
  api.records.posts.shift();
  api.setRoute('followUser', () => undefined);

  // Following an author refetches the feed.
  await pressButton('Follow Mert Kaya');

  await waitFor(() => expect(pill).not.toBeOnTheScreen());
});

it('shows the next event above the posts', async () => {
  const event = storeEvent();

  await renderFeed();

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});

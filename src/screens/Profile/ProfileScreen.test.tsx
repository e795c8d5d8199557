import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildProfile} from '../../../dev/api/fixtures/users';
import {api, renderApp} from '../../../dev/testing/renderApp';

const FOLLOW = {name: 'Follow Mert Kaya'};
const UNFOLLOW = {name: 'Unfollow Mert Kaya'};

const renderProfile = () => {
  const profile = buildProfile({followerCount: 4});
  api.records.profiles.push(profile);
  return renderApp({link: `users/${profile.id}`});
};

it('opens a profile by handle', async () => {
  api.records.profiles.push(buildProfile({bio: 'Reads on the ferry.'}));

  await renderApp({link: 'users?handle=mertk'});

  expect(await screen.findByText('Reads on the ferry.')).toBeOnTheScreen();
});

it('shows a follow before the server answers', async () => {
  const release = api.hangRoute('followUser');
  await renderProfile();

  fireEvent.press(await screen.findByRole('button', FOLLOW));

  expect(await screen.findByText('5 followers')).toBeOnTheScreen();
  release();
});

it('rolls a refused follow back with a toast', async () => {
  api.failRoute('followUser', {status: 429, code: 'rate_limited'});
  await renderProfile();

  fireEvent.press(await screen.findByRole('button', FOLLOW));
  await screen.findByText(/Too many attempts/);

  expect(await screen.findByRole('button', FOLLOW)).toBeOnTheScreen();
  expect(screen.getByText('4 followers')).toBeOnTheScreen();
});

it('ends unfollowed after a double tap', async () => {
  const release = api.hangRoute('followUser');
  await renderProfile();

  fireEvent.press(await screen.findByRole('button', FOLLOW));
  fireEvent.press(await screen.findByRole('button', UNFOLLOW));
  release();

  await waitFor(() => expect(api.getRequests('unfollowUser')).toHaveLength(1));
  expect(screen.getByText('4 followers')).toBeOnTheScreen();
});

it('requests only reviews on the reviews tab', async () => {
  await renderProfile();

  fireEvent.press(await screen.findByRole('tab', {name: 'Reviews'}));
  await screen.findByText('No reviews yet');

  expect(api.getRequests('listUserPosts')).toContainEqual(
    expect.objectContaining({query: {kind: 'review'}}),
  );
});

it('offers to report a user whose profile is hidden', async () => {
  await renderApp({link: `users/${buildProfile().id}`});

  expect(await screen.findByRole('button', {name: 'Report'})).toBeOnTheScreen();
});

it('updates the own following count from the followers list', async () => {
  api.records.profiles.push(buildProfile({isFollower: true}));
  await renderApp({link: 'profile'});
  fireEvent.press(await screen.findByText('0 followers'));

  fireEvent.press(await screen.findByRole('button', FOLLOW));

  expect(
    await screen.findByRole('tab', {name: 'Following 1'}),
  ).toBeOnTheScreen();
});

it('starts a conversation with the user', async () => {
  await renderProfile();

  fireEvent.press(await screen.findByRole('button', {name: 'Message'}));

  expect(await screen.findByText(/^Say hello/)).toBeOnTheScreen();
});

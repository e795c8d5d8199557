import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';

import {buildPhoto} from '../../../dev/api/fixtures/photos';
import {buildPost, buildPostAuthor} from '../../../dev/api/fixtures/posts';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import type {Post} from '../../services/api/generated/types.gen';

const renderPost = async (overrides: Partial<Post> = {}) => {
  const post = buildPost(overrides);
  api.records.posts.push(post);
  const services = await renderApp();
  await screen.findByRole('button', {name: 'Post options'});
  return {post, services};
};

const listImageUris = () =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

it('shows a like before the server answers', async () => {
  await renderPost({likeCount: 2});
  api.hangRoute('likePost');

  await pressButton('Like, 2 likes');

  expect(
    await screen.findByRole('button', {name: 'Unlike, 3 likes'}),
  ).toBeOnTheScreen();
});

it('sends the requests of a double tap in order', async () => {
  const {post} = await renderPost({likeCount: 2});
  const releaseLike = api.hangRoute('likePost');
  await pressButton('Like, 2 likes');
  await pressButton('Unlike, 3 likes');

  releaseLike();

  await waitFor(() => expect(api.getRequests('unlikePost')).toHaveLength(1));
  expect(post.isLiked).toBe(false);
  expect(screen.getByRole('button', {name: 'Like, 2 likes'})).toBeOnTheScreen();
});

it('rolls a refused like back with a toast', async () => {
  await renderPost({likeCount: 2});
  api.failRoute('likePost');

  await pressButton('Like, 2 likes');

  await screen.findByRole('button', {name: 'Try again'});
  expect(
    await screen.findByRole('button', {name: 'Like, 2 likes'}),
  ).toBeOnTheScreen();
});

it('follows the author on every card at once', async () => {
  const author = buildPostAuthor();
  api.records.posts.push(buildPost({author}), buildPost({author}));
  api.hangRoute('followUser');
  await renderApp();
  const [followButton] = await screen.findAllByRole('button', {
    name: 'Follow Mert Kaya',
  });

  fireEvent.press(followButton!);

  await waitFor(() =>
    expect(
      screen.queryAllByRole('button', {name: 'Follow Mert Kaya'}),
    ).toHaveLength(0),
  );
});

it('renders neither the text nor the photos of a spoiler', async () => {
  await renderPost({text: 'He dies', isSpoiler: true, photos: [buildPhoto()]});

  expect(
    screen.queryByText('He dies', {includeHiddenElements: true}),
  ).toBeNull();
  expect(listImageUris()).toEqual([]);
});

it('reveals a spoiler on a tap', async () => {
  await renderPost({text: 'He dies', isSpoiler: true});

  await pressButton(/Contains spoilers/);

  expect(await screen.findByText('He dies')).toBeOnTheScreen();
});

it('loads only the feed size of a photo', async () => {
  const photo = buildPhoto();

  await renderPost({photos: [photo]});

  expect(listImageUris()).toEqual([photo.feedUrl]);
});

it('opens the tapped photo at full size', async () => {
  const secondPhoto = buildPhoto();
  await renderPost({photos: [buildPhoto(), secondPhoto]});

  await pressButton('Photo 2 of 2');

  await waitFor(() => expect(listImageUris()).toContain(secondPhoto.url));
});

it('shares a link to the post', async () => {
  const {post, services} = await renderPost();

  await pressButton('Share link');

  expect(services.sharing.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({url: `${api.url}/links/posts/${post.id}`}),
  );
});

it('replaces a removed post with the removal notice', async () => {
  const {post} = await renderPost({
    author: buildPostAuthor(api.records.currentUser),
    state: 'removed',
  });

  expect(
    screen.getByText('Removed for breaking community rules'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(post.text)).toBeNull();
});

it('names a deleted account "Deleted reader"', async () => {
  await renderPost({author: buildPostAuthor({isDeleted: true})});

  expect(screen.getByRole('button', {name: /Deleted reader/})).toBeDisabled();
});

it('deletes an own post after confirmation', async () => {
  await renderPost({author: buildPostAuthor(api.records.currentUser)});
  await pressButton('Post options');
  await pressButton('Delete');
  await screen.findByText('Delete this post?');

  await pressButton('Delete');

  expect(await screen.findByText('It’s quiet here')).toBeOnTheScreen();
});

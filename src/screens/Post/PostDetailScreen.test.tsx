import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildComment,
  buildPost,
  buildPostAuthor,
} from '../../../dev/api/fixtures/posts';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import type {Comment, Post} from '../../services/api/generated/types.gen';

const renderDetail = async (
  overrides: {post?: Partial<Post>; comment?: Partial<Comment>} = {},
) => {
  const post = buildPost({commentCount: 1, ...overrides.post});
  api.records.posts.push(post);
  api.records.comments.push(buildComment(post.id, overrides.comment));
  await renderApp({link: `posts/${post.id}`});
  await screen.findByRole('button', {name: 'Comment options'});
};

const typeComment = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Your comment'), text);

it('opens with the post that the feed already holds', async () => {
  api.records.posts.push(buildPost({text: 'Known text'}));
  api.hangRoute('getPost');
  await renderApp();

  await pressButton('0 comments');

  await screen.findByLabelText('Your comment');
  expect(screen.getByText('Known text')).toBeOnTheScreen();
});

it('says that a missing post is gone', async () => {
  await renderApp({link: 'posts/missing'});

  expect(await screen.findByText('This post is gone')).toBeOnTheScreen();
});

it('adds a sent comment to the list and the count', async () => {
  await renderDetail();
  typeComment('Well said');

  await pressButton('Send comment');

  expect(await screen.findByText('Well said')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '2 comments'})).toBeOnTheScreen();
});

it('keeps the text of a comment that fails to send', async () => {
  await renderDetail();
  api.failRoute('createComment');
  typeComment('Well said');

  await pressButton('Send comment');

  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Well said');
});

it('retries a comment with the same idempotency key', async () => {
  await renderDetail();
  api.failRoute('createComment');
  typeComment('Well said');
  await pressButton('Send comment');

  await pressButton('Try again');

  await waitFor(() => expect(api.getRequests('createComment')).toHaveLength(2));
  const [firstKey, secondKey] = api
    .getRequests('createComment')
    .map(({headers}) => headers['idempotency-key']);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it('disables sending a comment of 501 characters', async () => {
  await renderDetail();

  typeComment('a'.repeat(501));

  expect(screen.getByRole('button', {name: 'Send comment'})).toBeDisabled();
});

it('edits an own comment and marks it', async () => {
  await renderDetail({
    comment: {author: api.records.currentUser, text: 'Original'},
  });
  await pressButton('Comment options');
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Original'), 'Revised');

  await pressButton('Save');

  expect(await screen.findByText('Revised')).toBeOnTheScreen();
  expect(screen.getByText(/edited/)).toBeOnTheScreen();
});

it('lets the author of the post delete a comment', async () => {
  await renderDetail({
    post: {author: buildPostAuthor(api.records.currentUser)},
  });
  await pressButton('Comment options');
  await pressButton('Delete');
  await screen.findByText('Delete this comment?');

  await pressButton('Delete');

  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('offers other users no deletion of a comment', async () => {
  await renderDetail();

  await pressButton('Comment options');

  await screen.findByRole('button', {name: 'Copy text'});
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

it('mentions the author of a comment in a reply', async () => {
  await renderDetail({comment: {author: buildPostAuthor({handle: 'denizak'})}});
  await pressButton('Comment options');

  await pressButton('Reply');

  expect(await screen.findByLabelText('Your comment')).toHaveProp(
    'value',
    '@denizak ',
  );
});

describe('the comments of a spoiler', () => {
  const renderSpoiler = async () => {
    const post = buildPost({isSpoiler: true});
    api.records.posts.push(post);
    api.records.comments.push(buildComment(post.id, {text: 'He dies'}));
    await renderApp({link: `posts/${post.id}`});
    await screen.findByText('Comments are covered too');
  };

  it('are not rendered before a tap', async () => {
    await renderSpoiler();

    expect(screen.queryByText('He dies')).toBeNull();
  });

  it('are revealed with the post', async () => {
    await renderSpoiler();

    await pressButton(/Contains spoilers/);

    expect(await screen.findByText('He dies')).toBeOnTheScreen();
  });
});

it('closes the comments to a former member of the club', async () => {
  const post = buildPost({text: 'Own club post'});
  api.records.posts.push(post);
  api.failRoute('listComments', {status: 403, code: 'members_only'});

  await renderApp({link: `posts/${post.id}`});

  await screen.findByText('Join the club again to read and write comments.');
  expect(screen.getByText('Own club post')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your comment')).toBeNull();
});

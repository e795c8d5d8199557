import {fireEvent, screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildComment, buildPost} from '../../../dev/api/fixtures/posts';
import {buildShelfEntry} from '../../../dev/api/fixtures/shelf';
import {buildProfile} from '../../../dev/api/fixtures/users';
import {findPostInput} from '../../../dev/testing/composer';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import {
  createProfiledComponent as mockProfiledModule,
  renderedIds,
  waitUntilRendersStop,
} from '../../../dev/testing/renderProfiler';

// PostBody is not memoized, so it renders whenever its card does.
jest.mock('./PostBody', () =>
  mockProfiledModule(jest.requireActual('./PostBody'), props => props.post.id),
);
jest.mock('../ui/ItemList', () =>
  mockProfiledModule(jest.requireActual('../ui/ItemList')),
);
jest.mock('../books/BookCover', () =>
  mockProfiledModule(jest.requireActual('../books/BookCover')),
);

it('re-renders one card for a like', async () => {
  const likedPost = buildPost({likeCount: 7});
  api.records.posts.push(buildPost(), likedPost, buildPost());
  await renderApp();
  await screen.findByRole('button', {name: 'Like, 7 likes'});
  await waitUntilRendersStop();

  await pressButton('Like, 7 likes');
  await screen.findByRole('button', {name: 'Unlike, 8 likes'});

  expect(renderedIds).toEqual(new Set(['list', likedPost.id]));
});

it('re-renders no list for a keystroke in a comment', async () => {
  const post = buildPost();
  api.records.posts.push(post);
  api.records.comments.push(buildComment(post.id, {text: 'First'}));
  await renderApp({link: `posts/${post.id}`});
  await screen.findByText('First');
  await waitUntilRendersStop();

  fireEvent.changeText(screen.getByLabelText('Your comment'), 'a');

  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

it('re-renders no list for a keystroke in the composer', async () => {
  api.records.posts.push(buildPost({text: 'In the feed'}));
  await renderApp();
  await screen.findByText('In the feed');
  await pressButton('New post');
  const input = await findPostInput();
  await waitUntilRendersStop();

  fireEvent.changeText(input, 'a');

  expect(input).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

it('re-renders no list for a keystroke in the Library search', async () => {
  api.records.books.push(buildBook({title: 'Huzur'}));
  await renderApp({link: 'library'});
  await screen.findByText('Huzur');
  const input = screen.getByLabelText('Title, author, translator, ISBN');
  await waitUntilRendersStop();

  fireEvent.changeText(input, 'a');

  expect(input).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

it('re-renders no list for a keystroke in the shelf search', async () => {
  api.records.books.push(
    buildBook({title: 'Huzur', shelfEntry: buildShelfEntry()}),
  );
  await renderApp({link: 'shelf'});
  await screen.findByText('Huzur');
  await pressButton('Search');
  const input = await screen.findByLabelText('Search the shelf');
  await waitUntilRendersStop();

  fireEvent.changeText(input, 'a');

  expect(input).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

it('re-renders no list for a keystroke in the user search', async () => {
  api.records.profiles.push(buildProfile({displayName: 'Mert Kaya'}));
  await renderApp({link: 'user-search'});
  await screen.findByText('Mert Kaya');
  const input = screen.getByLabelText('Name or handle');
  await waitUntilRendersStop();

  fireEvent.changeText(input, 'a');

  expect(input).toHaveDisplayValue('a');
  expect(renderedIds).toEqual(new Set());
});

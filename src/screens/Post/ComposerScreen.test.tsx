import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {findPostInput, typePostText} from '../../../dev/testing/composer';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp, restartApp} from '../../../dev/testing/renderApp';

const renderDraftWithPhoto = async () => {
  const services = await renderApp({link: 'composer'});
  await typePostText('My thought');
  await pressButton('Choose from gallery');
  await screen.findByRole('button', {name: 'Remove photo 1'});
  return services;
};

const waitForCreatedPost = async () => {
  await waitFor(() => expect(api.records.posts).toHaveLength(1));
  return api.records.posts[0];
};

const addBook = () => {
  const book = buildBook();
  api.records.books.push(book);
  return book;
};

it('uploads the photos and then creates the post', async () => {
  await renderDraftWithPhoto();

  await pressButton('Post');

  expect(await waitForCreatedPost()).toMatchObject({
    text: 'My thought',
    photoKeys: [api.records.photos[0]?.key],
  });
});

it('publishes a rated review of the preset book', async () => {
  const book = addBook();
  await renderApp({link: `composer?kind=review&bookId=${book.id}`});
  await typePostText('My review');
  fireEvent(screen.getByLabelText('Your rating'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  await pressButton('Post');

  expect(await waitForCreatedPost()).toMatchObject({
    kind: 'review',
    bookId: book.id,
    rating: 0.5,
  });
});

it('publishes the spoiler mark', async () => {
  await renderApp({link: 'composer'});
  await typePostText('He dies');
  await pressButton('Mark as spoiler');

  await pressButton('Post');

  expect(await waitForCreatedPost()).toMatchObject({isSpoiler: true});
});

it('requires a book for a review', async () => {
  await renderApp({link: 'composer?kind=review'});
  await typePostText('My review');

  await pressButton('Post');

  expect(await screen.findByText('A review needs a book.')).toBeOnTheScreen();
});

it.each([
  ['blank text', ' \n', true],
  ['2,000 emoji', '📚'.repeat(2000), false],
  ['2,001 characters', 'a'.repeat(2001), true],
])('validates the length of %s', async (_name, text, disabled) => {
  await renderApp({link: 'composer'});

  await typePostText(text);

  expect(
    screen.getByRole('button', {name: 'Post', disabled}),
  ).toBeOnTheScreen();
});

it('refuses a fifth photo', async () => {
  const {photos} = await renderApp({link: 'composer'});
  photos.setSelectionCount(4);
  await pressButton('Choose from gallery');
  await screen.findByRole('button', {name: 'Remove photo 4'});

  await pressButton('Take a photo');

  expect(
    await screen.findByText('A post can have at most 4 photos.'),
  ).toBeOnTheScreen();
  expect(photos.takePhoto).not.toHaveBeenCalled();
});

it('links to Settings when the camera permission is denied', async () => {
  const {photos, permissions} = await renderApp({link: 'composer'});
  photos.takePhoto.mockResolvedValue({status: 'denied'});
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalled();
});

it('restores the draft after a restart', async () => {
  const services = await renderDraftWithPhoto();

  await restartApp(services, 'composer');

  expect(await findPostInput()).toHaveDisplayValue('My thought');
  expect(
    screen.getByRole('button', {name: 'Remove photo 1'}),
  ).toBeOnTheScreen();
  expect(services.photos.storedFileNames.size).toBe(1);
});

it('keeps a thought draft when a review is started', async () => {
  const services = await renderDraftWithPhoto();
  await restartApp(services, `composer?kind=review&bookId=${addBook().id}`);
  await typePostText('My review');

  await restartApp(services, 'composer');

  expect(await findPostInput()).toHaveDisplayValue('My thought');
});

it('clears the draft once it is queued', async () => {
  const services = await renderDraftWithPhoto();
  await pressButton('Post');
  await waitForCreatedPost();

  await restartApp(services, 'composer');

  expect(await findPostInput()).toHaveDisplayValue('');
});

it('deletes the photo files of a deleted draft', async () => {
  const {photos} = await renderDraftWithPhoto();
  await pressButton('Cancel');

  await pressButton('Delete draft');

  await waitFor(() => expect(photos.storedFileNames.size).toBe(0));
});

it('keeps the post as pending when its upload fails', async () => {
  api.failRoute('uploadMedia');
  await renderDraftWithPhoto();

  await pressButton('Post');

  await screen.findByRole('button', {name: 'Try again'});
  expect(await screen.findByText('My thought')).toBeOnTheScreen();
});

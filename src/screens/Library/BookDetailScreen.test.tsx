import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildClub} from '../../../dev/api/fixtures/clubs';
import {buildPost} from '../../../dev/api/fixtures/posts';
import {buildShelfEntry} from '../../../dev/api/fixtures/shelf';
import {buildProfile} from '../../../dev/api/fixtures/users';
import {toPage} from '../../../dev/api/responses';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import type {Book} from '../../services/api/generated/types.gen';

const TWO_EDITIONS = {workId: 'work', editionCount: 2};

const openBook = async (overrides: Partial<Book> = {}) => {
  const book = buildBook(overrides);
  api.records.books.push(book);
  await renderApp({link: `books/${book.id}`});
  await screen.findByRole('heading', {name: book.title});
  return book;
};

const incrementRating = () =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

it('lists the details of the edition', async () => {
  const details = {
    originalTitle: 'Der Process',
    publisher: 'Cem Yayınevi',
    year: 2000,
    pages: 347,
    isbn13: '9789754063745',
  };

  await openBook(details);

  for (const value of Object.values(details)) {
    expect(await screen.findByText(String(value))).toBeOnTheScreen();
  }
});

it('says that a rejected book is not in the catalog', async () => {
  await openBook({status: 'rejected', rejectionReason: null});

  expect(screen.getByText('Not added to the Library')).toBeOnTheScreen();
});

it('names a followed user who read the book', async () => {
  const profile = buildProfile({displayName: 'Mert Kaya'});
  api.records.bookReaders.push({...profile, rating: 4});

  await openBook();

  expect(await screen.findByText('Mert read this')).toBeOnTheScreen();
});

it('lists a club that is reading the book', async () => {
  const club = buildClub();
  api.setRoute('listReadingClubs', () => toPage([club]));

  await openBook();

  expect(await screen.findByText(club.name)).toBeOnTheScreen();
});

it('rounds the average half up to one decimal', async () => {
  await openBook({ratingSum: 8.5, ratingCount: 2});

  expect(screen.getByText('4.3')).toBeOnTheScreen();
});

it('counts a rating before the server answers', async () => {
  api.hangRoute('setShelfEntry');
  await openBook();

  incrementRating();

  expect(await screen.findByText('1 rating')).toBeOnTheScreen();
});

it('rolls back a refused rating', async () => {
  api.failRoute('setShelfEntry', {status: 409, code: 'not_on_shelf'});
  await openBook();

  incrementRating();

  await screen.findByText('This book is no longer on your shelf.');
  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
});

it('sets the finish date when a book in progress is marked as read', async () => {
  const book = await openBook({
    shelfEntry: buildShelfEntry({shelf: 'reading'}),
  });

  await pressButton('Reading');
  fireEvent.press(await screen.findByRole('radio', {name: 'Read'}));

  await waitFor(() =>
    expect(book.shelfEntry?.finishedAt).toMatch(/^\d{4}-\d\d-\d\d$/),
  );
});

it('removes the entry after confirmation', async () => {
  await openBook({shelfEntry: buildShelfEntry()});

  await pressButton('Read');
  await pressButton('Take off shelf');
  await pressButton('Remove');

  await waitFor(() =>
    expect(api.getRequests('removeShelfEntry')).toHaveLength(1),
  );
});

it('saves a private note', async () => {
  const book = await openBook({shelfEntry: buildShelfEntry()});

  await pressButton(/Write yourself a note/);
  fireEvent.changeText(
    await screen.findByLabelText('Your note'),
    'Read it again',
  );
  await pressButton('Save');

  await waitFor(() => expect(book.shelfNote).toBe('Read it again'));
});

it('opens the composer with the note', async () => {
  await openBook({shelfEntry: buildShelfEntry(), shelfNote: 'Quiet and sad'});

  await pressButton('Share as a review');

  expect(await screen.findByDisplayValue('Quiet and sad')).toBeOnTheScreen();
});

it('switches the shelf entry to another edition', async () => {
  const edition = buildBook({...TWO_EDITIONS, publisher: 'Can Yayınları'});
  api.records.books.push(edition);
  await openBook({...TWO_EDITIONS, shelfEntry: buildShelfEntry()});

  await pressButton(/Switch edition/);
  await screen.findByText(/Your rating, dates and note move/);
  await pressButton(/Can Yayınları/);

  await screen.findByText('Your shelf now has this edition');
  expect(edition.shelfEntry).not.toBeNull();
});

it('shows the stars of a review without repeating the book', async () => {
  const book = buildBook({title: 'Huzur'});
  api.records.posts.push(
    buildPost({kind: 'review', book, bookId: book.id, rating: 3.5}),
  );

  await openBook(book);

  await screen.findByLabelText('3.5 out of 5 stars');
  expect(screen.queryByLabelText('Add to shelf: Huzur')).toBeNull();
});

it('requests the reviews of all editions', async () => {
  await openBook(TWO_EDITIONS);

  fireEvent.press(screen.getByText('All editions'));

  await waitFor(() =>
    expect(api.getRequests('listBookReviews').at(-1)).toMatchObject({
      query: {scope: 'work'},
    }),
  );
});

it('opens the page of a translator', async () => {
  await openBook({translators: ['Mazlum Beyhan']});

  await pressButton('Mazlum Beyhan');

  expect(
    await screen.findByRole('heading', {name: 'Mazlum Beyhan'}),
  ).toBeOnTheScreen();
});

it('offers a reader no moderator action', async () => {
  await openBook();

  await pressButton('More options');

  await screen.findByText('Suggest a correction');
  expect(screen.queryByText('Group with another work')).toBeNull();
});

describe('for a moderator', () => {
  beforeEach(() => {
    api.records.currentUser.role = 'moderator';
  });

  it('splits an edition', async () => {
    await openBook(TWO_EDITIONS);

    await pressButton('More options');
    await pressButton('Split from the other editions');
    await pressButton('Split');

    expect(await screen.findByText('Edition split off')).toBeOnTheScreen();
  });

  it('joins the book to the picked work', async () => {
    const otherBook = buildBook({
      title: 'Değişim',
      shelfEntry: buildShelfEntry(),
    });
    api.records.books.push(otherBook);
    await openBook();

    await pressButton('More options');
    await pressButton('Group with another work');
    await pressButton(/Değişim/);
    await pressButton('Group');

    await screen.findByText('Editions grouped');
    expect(api.getRequests('joinWorks')).toMatchObject([
      {body: {bookId: otherBook.id}},
    ]);
  });
});

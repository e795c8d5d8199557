import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildShelfEntry} from '../../../dev/api/fixtures/shelf';
import {toPage} from '../../../dev/api/responses';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const searchFor = async (...texts: string[]) => {
  await renderApp({link: 'library'});
  const field = await screen.findByPlaceholderText(
    'Title, author, translator, ISBN',
  );
  texts.forEach(text => fireEvent.changeText(field, text));
};

it('shows only the collections that have books', async () => {
  api.records.books.push(buildBook());

  await renderApp({link: 'library'});

  expect(await screen.findByText('Newly added')).toBeOnTheScreen();
  expect(screen.queryByText('Loved by readers')).toBeNull();
});

it('shows the edition count of a search result', async () => {
  api.records.books.push(buildBook({title: 'Çalıkuşu', editionCount: 3}));
  api.setRoute('listCollectionBooks', () => ({items: [], nextCursor: null}));

  await searchFor('calikusu');

  expect(await screen.findByText('3 editions')).toBeOnTheScreen();
});

it('sends one request for a burst of keystrokes', async () => {
  await searchFor('h', 'hu', 'huzur');

  await screen.findByText('No book found — suggest it');

  expect(api.getRequests('searchBooks')).toMatchObject([{query: {q: 'huzur'}}]);
});

it('carries an unmatched title into the suggestion form', async () => {
  await searchFor('Gölgesizler');
  await screen.findByText('No book found — suggest it');

  fireEvent.press(screen.getByRole('button', {name: 'Suggest a book'}));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Gölgesizler',
  );
});

it('opens a book from its row before the details arrive', async () => {
  const book = buildBook();
  api.records.books.push(book);
  api.hangRoute('getBook');
  await renderApp({link: 'library'});

  fireEvent.press(await screen.findByText(book.title));

  expect(
    await screen.findByRole('heading', {name: book.title}),
  ).toBeOnTheScreen();
});

it('offers the suggestion form under results that lack the book', async () => {
  api.records.books.push(buildBook({title: 'Huzursuzluk'}));
  await searchFor('Huzur');

  await pressButton('Suggest a book');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Huzur');
});

it('lists a shelved book that the search omits', async () => {
  const shelfEntry = buildShelfEntry();
  api.records.books.push(
    buildBook({title: 'Lodos', status: 'pending', shelfEntry}),
  );
  api.setRoute('searchBooks', () => toPage([]));

  await searchFor('lodos');

  await screen.findByText('From your shelf');
  expect(screen.getByRole('button', {name: 'Read: Lodos'})).toBeOnTheScreen();
});

it('requests every collection before the first one answers', async () => {
  api.hangRoute('listCollectionBooks');

  await renderApp({link: 'library'});

  await waitFor(() =>
    expect(api.getRequests('listCollectionBooks')).toHaveLength(5),
  );
});

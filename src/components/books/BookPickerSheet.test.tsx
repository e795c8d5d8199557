import {act, screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildShelfEntry} from '../../../dev/api/fixtures/shelf';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

it('offers the book in progress while offline', async () => {
  const shelfEntry = buildShelfEntry({shelf: 'reading'});
  api.records.books.push(buildBook({title: 'Huzur', shelfEntry}));
  const {connectivity} = await renderApp({link: 'feed'});
  await screen.findByText('Huzur');
  act(() => connectivity.setOnline(false));

  await pressButton('New post');
  await pressButton('Add a book');

  await screen.findByText('From your shelf');
  expect(screen.getByRole('button', {name: /Huzur/})).toBeOnTheScreen();
});

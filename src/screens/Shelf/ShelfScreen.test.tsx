import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {buildShelfImport} from '../../../dev/api/fixtures/imports';
import {buildShelfEntry} from '../../../dev/api/fixtures/shelf';
import {api, renderApp} from '../../../dev/testing/renderApp';

const openShelf = async () => {
  api.records.books.push(
    buildBook({title: 'Huzur', shelfEntry: buildShelfEntry()}),
    buildBook({title: 'Dava', shelfEntry: buildShelfEntry({shelf: 'want'})}),
  );
  const services = await renderApp({link: 'shelf'});
  await screen.findByText('Huzur');
  return services;
};

it('leads from an empty shelf to the Library', async () => {
  await renderApp({link: 'shelf'});

  fireEvent.press(
    await screen.findByRole('button', {name: 'Go to the Library'}),
  );

  expect(
    await screen.findByRole('heading', {name: 'Library'}),
  ).toBeOnTheScreen();
});

it('requests the chosen sort order', async () => {
  await openShelf();

  fireEvent.press(screen.getByRole('button', {name: 'Most recent'}));
  fireEvent.press(await screen.findByText('By title'));

  await waitFor(() =>
    expect(api.getRequests('listShelfEntries').at(-1)).toMatchObject({
      query: {sort: 'title'},
    }),
  );
});

it('searches within the open shelf', async () => {
  await openShelf();

  fireEvent.press(screen.getByRole('button', {name: 'Search'}));
  fireEvent.changeText(screen.getByPlaceholderText('Search the shelf'), 'dava');

  expect(await screen.findByText('Not on this shelf')).toBeOnTheScreen();
});

it('moves a book between shelves while offline', async () => {
  const services = await openShelf();
  fireEvent.press(screen.getByRole('tab', {name: /^Want to read/}));
  const title = await screen.findByText('Dava');
  act(() => services.connectivity.setOnline(false));

  fireEvent(title, 'longPress');
  fireEvent.press(await screen.findByRole('radio', {name: 'Read'}));
  fireEvent.press(screen.getByRole('button', {name: 'OK'}));
  fireEvent.press(await screen.findByRole('tab', {name: /^Read\W+2/}));

  expect(await screen.findByText('Dava')).toBeOnTheScreen();
});

it('adds the finish date when the grid is switched to a list', async () => {
  const shelfEntry = buildShelfEntry({finishedAt: '1999-03-14'});
  api.records.books.push(buildBook({title: 'Cemile', year: 2020, shelfEntry}));
  await openShelf();
  expect(screen.queryByText(/1999/)).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', {name: 'List view'}));

  expect(await screen.findByText(/1999/)).toBeOnTheScreen();
});

it('shows the books of an import that ends while the shelf is open', async () => {
  const shelfImport = buildShelfImport({state: 'applying'});
  api.records.shelfImports.push(shelfImport);
  await renderApp({link: 'shelf'});
  await screen.findByText('Filling your shelf');

  api.records.books.push(
    buildBook({title: 'Huzur', shelfEntry: buildShelfEntry()}),
  );
  shelfImport.state = 'completed';

  expect(await screen.findByText('Huzur')).toBeOnTheScreen();
});

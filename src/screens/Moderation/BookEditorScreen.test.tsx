import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {api, renderApp} from '../../../dev/testing/renderApp';

const openEditor = async (book = buildBook()) => {
  api.records.books.push(book);
  await renderApp({link: `moderation/book-editor?bookId=${book.id}`});
  await screen.findByDisplayValue(book.title);
};

const saveForm = async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
};

beforeEach(() => {
  api.records.currentUser.role = 'moderator';
});

it('creates a book', async () => {
  await renderApp({link: 'moderation/book-editor'});

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Yaban');
  fireEvent.changeText(screen.getByLabelText('Author'), 'Yakup Kadri');
  await saveForm();

  expect(api.getRequests('createBook')[0]?.body).toMatchObject({
    title: 'Yaban',
    authors: ['Yakup Kadri'],
  });
});

it('sends only the edited fields', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByDisplayValue('160'), '164');
  await saveForm();

  expect(api.getRequests('updateBook')[0]?.body).toEqual({pages: 164});
});

it('saves an uploaded cover', async () => {
  await openEditor();

  fireEvent.press(screen.getByRole('button', {name: 'Add a cover'}));
  fireEvent.press(await screen.findByText(/gallery/i));
  await screen.findByRole('button', {name: 'Change the cover', busy: false});
  await saveForm();

  expect(api.getRequests('updateBook')[0]?.body).toEqual({
    coverKey: expect.any(String),
  });
});

it('marks the ISBN field when another record has it', async () => {
  api.failRoute('updateBook', {status: 409, code: 'isbn_taken'});
  await openEditor();

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    await screen.findByText(/Another record has this ISBN/),
  ).toBeOnTheScreen();
});

it('merges the book into the chosen record after a confirmation', async () => {
  const target = buildBook({publisher: 'Can Yayınları'});
  api.records.books.push(target);
  await openEditor();

  fireEvent.press(screen.getByRole('button', {name: /Merge into/}));
  fireEvent.press(await screen.findByRole('button', {name: /Can Yayınları/}));
  fireEvent.press(await screen.findByRole('button', {name: 'Merge'}));

  await screen.findByText('Records merged');
  expect(api.getRequests('mergeBook')[0]?.body).toEqual({
    targetBookId: target.id,
  });
});

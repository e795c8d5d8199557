import {fireEvent, screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {api, renderApp} from '../../../dev/testing/renderApp';

const openForm = async () => {
  const book = buildBook();
  api.records.books.push(book);
  await renderApp({link: `books/${book.id}/correction`});
  await screen.findByDisplayValue(book.title);
};

it('cannot be sent before anything changes', async () => {
  await openForm();

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('sends the edited fields with the note', async () => {
  await openForm();

  fireEvent.changeText(screen.getByDisplayValue('160'), '164');
  fireEvent.changeText(
    screen.getByLabelText(/Note to the moderator/),
    'Künyeden.',
  );
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));

  await screen.findByText(/Thank you/);
  expect(api.getRequests('submitBookCorrection')[0]?.body).toEqual({
    pages: 164,
    note: 'Künyeden.',
  });
});

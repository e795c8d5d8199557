import {fireEvent, screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const submitSuggestion = async (isbn: string) => {
  await renderApp({link: `book-suggestion?title=Germinal&isbn=${isbn}`});
  fireEvent.changeText(
    await screen.findByLabelText('Author'),
    'Émile Zola, Henri Mitterand',
  );
  fireEvent.press(screen.getByRole('button', {name: 'Send suggestion'}));
};

it('sends nothing for an ISBN with a bad checksum', async () => {
  await submitSuggestion('9780000000001');

  expect(await screen.findByText(/This ISBN is not valid/)).toBeOnTheScreen();
  expect(api.getRequests('suggestBook')).toHaveLength(0);
});

it('sends the converted fields and opens the pending book', async () => {
  await submitSuggestion('2253002690');

  await screen.findByText('Awaiting approval');

  expect(api.getRequests('suggestBook')).toMatchObject([
    {
      body: {
        isbn13: '9782253002697',
        authors: ['Émile Zola', 'Henri Mitterand'],
        year: null,
      },
    },
  ]);
});

it('keeps the form when the request fails', async () => {
  api.failRoute('suggestBook');

  await submitSuggestion('');

  await screen.findByRole('button', {name: /Retry|Try again/});
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Germinal');
});

it('opens the pending book when a retry from the toast succeeds', async () => {
  api.failRoute('suggestBook');
  await submitSuggestion('');
  await screen.findByRole('button', {name: /Retry|Try again/});
  const book = buildBook({status: 'pending'});
  api.records.books.push(book);
  api.setRoute('suggestBook', () => book);

  await pressButton(/Retry|Try again/);

  expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
});

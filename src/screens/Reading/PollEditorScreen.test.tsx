import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {storeClub} from '../../../dev/testing/clubs';
import {pressButton, pressControl} from '../../../dev/testing/interactions';
import {storeBookInProgress} from '../../../dev/testing/readings';
import {api, renderApp} from '../../../dev/testing/renderApp';

const renderEditor = () =>
  renderApp({link: `clubs/${storeClub({role: 'admin'}).id}/poll-editor`});

const addBook = async (title: string) => {
  await pressButton('Add a book');
  await pressButton(new RegExp(`^${title}`));
};

it('creates a book poll with the default question', async () => {
  const books = ['Huzur', 'Dava'].map(title => storeBookInProgress({title}));
  await renderEditor();

  await addBook('Huzur');
  await addBook('Dava');
  await pressButton('Post in the chat');

  await waitFor(() =>
    expect(api.getRequests('createPoll')[0]?.body).toMatchObject({
      kind: 'book',
      question: 'What shall we read next?',
      options: books.map(book => ({bookId: book.id})),
    }),
  );
});

it('requires two options when members cannot nominate', async () => {
  await renderEditor();

  await pressButton('Post in the chat');

  expect(
    await screen.findByText(
      'Add at least two options, or let members nominate.',
    ),
  ).toBeOnTheScreen();
});

it('sends only the options of the chosen kind', async () => {
  storeBookInProgress({title: 'Huzur'});
  await renderEditor();
  await addBook('Huzur');

  await pressControl('radio', 'Meeting date');
  await pressButton('Add a date');
  await pressButton('Add');
  fireEvent.press(await screen.findByText('Let members nominate'));
  await pressButton('Post in the chat');

  await waitFor(() =>
    expect(api.getRequests('createPoll')[0]?.body.options).toEqual([
      {startsAt: expect.any(String)},
    ]),
  );
});

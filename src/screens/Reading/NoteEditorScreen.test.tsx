import {screen, waitFor} from '@testing-library/react-native';

import {buildViewerPage} from '../../../dev/api/fixtures/readings';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {
  storeBookInProgress,
  storeNote,
  storeReading,
} from '../../../dev/testing/readings';
import {api, renderApp} from '../../../dev/testing/renderApp';

const renderEditor = (reading: {id: string}, query = '') =>
  renderApp({link: `readings/${reading.id}/note-editor${query}`});

it('creates a note at the user’s current page', async () => {
  await renderEditor(storeReading());

  await fillField('Your note', 'What a sentence');
  await pressButton('Share the note');

  await waitFor(() =>
    expect(api.getRequests('createNote')).toMatchObject([
      {body: {page: 146, text: 'What a sentence', quotation: null}},
    ]),
  );
});

it('leads to the new note in the list', async () => {
  await renderEditor(storeReading());

  await fillField('Your note', 'What a sentence');
  await pressButton('Share the note');

  expect(await screen.findByText('What a sentence')).toBeOnTheScreen();
});

it('refuses a page beyond the user’s edition', async () => {
  await renderEditor(storeReading());

  await fillField('Page', '401');
  await fillField('Your note', 'What a sentence');
  await pressButton('Share the note');

  expect(await screen.findByText(/1 .* 400/)).toBeOnTheScreen();
  expect(api.getRequests('createNote')).toEqual([]);
});

it('does not send a converted page that the edit left unchanged', async () => {
  const reading = storeReading();
  const note = storeNote(reading, {
    author: api.records.currentUser,
    viewerPage: buildViewerPage({page: 70, isApproximate: true}),
  });
  await renderEditor(reading, `?noteId=${note.id}`);

  await fillField('Your note', 'Edited');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('updateNote')[0]?.body).toEqual({text: 'Edited'}),
  );
});

it('asks for the page count before a note in a record without one', async () => {
  await renderEditor(storeReading({book: storeBookInProgress({pages: null})}));

  await pressButton('Enter the page count');
  await fillField('How many pages are in your copy?', '320');
  await pressButton('Save');

  expect(await screen.findByText('/ 320')).toBeOnTheScreen();
});

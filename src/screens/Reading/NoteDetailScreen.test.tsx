import {screen} from '@testing-library/react-native';

import {buildNoteReply} from '../../../dev/api/fixtures/readings';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {storeNote, storeReading} from '../../../dev/testing/readings';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';

const renderNote = (note: {id: string}) =>
  renderApp({link: `notes/${note.id}`});

it('lists a sent reply', async () => {
  await renderNote(storeNote(storeReading()));

  await fillField('Write a reply', 'I agree');
  await pressButton('Send');

  expect(await screen.findByText('I agree')).toBeOnTheScreen();
});

it('keeps the text of a reply that fails', async () => {
  api.failRoute('createNoteReply');
  await renderNote(storeNote(storeReading()));

  await fillField('Write a reply', 'I agree');
  await pressButton('Send');

  await screen.findByRole('button', {name: /Retry|Try again/});
  expect(screen.getByDisplayValue('I agree')).toBeOnTheScreen();
});

it('keeps a typed reply when the note is deleted', async () => {
  const reading = storeReading();
  await renderNote(storeNote(reading));
  await fillField('Write a reply', 'I agree');
  await waitForSocket();

  api.records.notes = [];
  api.emit('reading:changed', {readingId: reading.id});

  await screen.findByText('This note is gone');
  expect(screen.getByDisplayValue('I agree')).toBeOnTheScreen();
});

it('edits the user’s own reply', async () => {
  api.records.noteReplies.push(
    buildNoteReply({author: api.records.currentUser}),
  );
  await renderNote(storeNote(storeReading()));

  await pressButton('Reply options');
  await pressButton('Edit');
  await screen.findByText('Edit reply');
  await fillField('Write a reply', 'A better reply');
  await pressButton('Save');

  expect(await screen.findByText('A better reply')).toBeOnTheScreen();
});

it('reveals a redacted note on request', async () => {
  const note = storeNote(storeReading(), {text: null});
  api.setRoute('getNote', ({query}) =>
    String(query?.reveal) === 'true' ? {...note, text: 'The ending'} : note,
  );
  await renderNote(note);

  await pressButton('Show anyway');

  expect(await screen.findByText('The ending')).toBeOnTheScreen();
});

it('returns to the list after an admin deletes a note', async () => {
  const reading = storeReading({canManage: true});
  storeNote(reading, {text: 'Off topic'});
  await renderApp({link: `readings/${reading.id}/notes`});
  await pressButton(/Off topic/);

  await pressButton('Note options');
  await pressButton('Delete');
  await screen.findByText('Delete this note?');
  await pressButton('Delete');

  await screen.findByRole('button', {name: 'Leave a note'});
  expect(screen.queryByText('Off topic')).toBeNull();
});

it('says that a deleted note is gone', async () => {
  await renderNote({id: 'deleted'});

  expect(await screen.findByText('This note is gone')).toBeOnTheScreen();
});

import {screen, waitFor} from '@testing-library/react-native';

import {buildViewerPage} from '../../../dev/api/fixtures/readings';
import {pressButton} from '../../../dev/testing/interactions';
import {storeNote, storeReading} from '../../../dev/testing/readings';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';

const renderNotes = (reading: {id: string}) =>
  renderApp({link: `readings/${reading.id}/notes`});

it('puts the position marker between reached and later notes', async () => {
  const reading = storeReading();
  storeNote(reading, {text: 'Earlier'});
  storeNote(reading, {
    text: 'Later',
    viewerPage: buildViewerPage({isReached: false}),
  });

  await renderNotes(reading);

  await screen.findByText('Later');
  const texts = screen.getAllByText(/^(Earlier|Later|You are here)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Earlier',
    'You are here',
    'Later',
  ]);
});

it('marks a page from another edition as approximate', async () => {
  const reading = storeReading();
  storeNote(reading, {viewerPage: buildViewerPage({isApproximate: true})});

  await renderNotes(reading);

  expect(await screen.findByText('p. ~62')).toBeOnTheScreen();
});

it('requests later notes only after a confirmation', async () => {
  await renderNotes(storeReading({noteCount: 19, redactedNoteCount: 19}));
  await screen.findByText('19 notes are waiting ahead');
  const listRevealValues = () =>
    api.getRequests('listNotes').map(({query}) => String(query?.reveal));

  await pressButton('Show anyway');
  expect(listRevealValues()).not.toContain('true');
  await pressButton('Show');

  await waitFor(() => expect(listRevealValues()).toContain('true'));
});

it('shows a note that another member has just written', async () => {
  const reading = storeReading();
  await renderNotes(reading);
  await screen.findByText('The margins are still blank');
  await waitForSocket();

  storeNote(reading, {text: 'A new note'});
  api.emit('reading:changed', {readingId: reading.id});

  expect(await screen.findByText('A new note')).toBeOnTheScreen();
});

it('shows the members’ average rating after an admin finishes the reading', async () => {
  await renderNotes(
    storeReading({canManage: true, ratingSum: 9, ratingCount: 2}),
  );

  await pressButton('More options');
  await pressButton('Finish the reading');
  await screen.findByText('Finish this reading?');
  await pressButton('Finish the reading');

  expect(await screen.findByText('4.5 · 2 members')).toBeOnTheScreen();
});

it('does not offer a member to finish the reading', async () => {
  await renderNotes(storeReading());

  await pressButton('More options');

  await screen.findByText('Reading schedule');
  expect(screen.queryByText('Finish the reading')).toBeNull();
});

import {act, screen, waitFor} from '@testing-library/react-native';

import {storeClub} from '../../../dev/testing/clubs';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {storeBookInProgress, storeReading} from '../../../dev/testing/readings';
import {api, renderApp} from '../../../dev/testing/renderApp';

const openSheetFromBook = async () => {
  await renderApp({link: `books/${storeBookInProgress().id}`});
  await pressButton('Update your page');
};

const savePage = async (page: number) => {
  await fillField('Your page', String(page));
  await pressButton('Save');
};

it('shows a page saved offline in the feed strip and sends it on reconnection', async () => {
  storeBookInProgress();
  const services = await renderApp();
  await screen.findByText('p. 146 / 400');
  act(() => services.connectivity.setOnline(false));

  await pressButton(/p\. 146/);
  await savePage(180);

  await screen.findByText('p. 180 / 400');
  act(() => services.connectivity.setOnline(true));
  await waitFor(() =>
    expect(api.getRequests('setShelfEntry')).toMatchObject([
      {body: {currentPage: 180}},
    ]),
  );
});

it('saves the page in the user’s own edition of the club’s book', async () => {
  const viewerBook = storeBookInProgress({pages: 300});
  const club = storeClub({}, {currentReading: storeReading({viewerBook})});
  await renderApp({link: `clubs/${club.id}`});

  await pressButton('Update your page');
  await pressButton('Add 10 pages');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('setShelfEntry')).toMatchObject([
      {path: {bookId: viewerBook.id}, body: {currentPage: 156}},
    ]),
  );
});

it('says how many notes have opened', async () => {
  api.setRoute('countPassedNotes', () => ({count: 3, readingId: 'reading'}));
  await openSheetFromBook();

  await savePage(200);

  expect(await screen.findByText('3 margin notes opened')).toBeOnTheScreen();
});

it('refuses a page beyond the book', async () => {
  await openSheetFromBook();

  await savePage(401);

  expect(
    await screen.findByText('The book is not that long.'),
  ).toBeOnTheScreen();
});

it('offers to mark the book as read at its last page', async () => {
  await openSheetFromBook();

  await savePage(400);
  await pressButton('Mark as read');

  await waitFor(() =>
    expect(api.getRequests('setShelfEntry').at(-1)?.body.shelf).toBe('read'),
  );
});

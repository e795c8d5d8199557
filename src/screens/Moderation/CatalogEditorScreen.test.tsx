import {fireEvent, screen} from '@testing-library/react-native';

import {buildBook} from '../../../dev/api/fixtures/books';
import {
  buildBookCorrection,
  buildBookSuggestion,
} from '../../../dev/api/fixtures/catalog';
import {api, renderApp} from '../../../dev/testing/renderApp';

const openTab = async (name: RegExp) => {
  api.records.currentUser.role = 'moderator';
  await renderApp({link: 'moderation/catalog'});
  fireEvent.press(await screen.findByRole('tab', {name}));
};

it('is closed to a user who is not a moderator', async () => {
  await renderApp({link: 'moderation/catalog'});

  expect(
    await screen.findByText('Only moderators can see this page.'),
  ).toBeOnTheScreen();
});

it('opens a book in the editor', async () => {
  api.records.books.push(buildBook({title: 'Yaban'}));
  await openTab(/Books/);

  fireEvent.press(await screen.findByRole('button', {name: /Yaban/}));

  expect(await screen.findByDisplayValue('Yaban')).toBeOnTheScreen();
});

it('approves every selected suggestion in one request', async () => {
  const suggestions = [
    buildBookSuggestion({title: 'Yaban'}),
    buildBookSuggestion(),
  ];
  api.records.bookSuggestions.push(...suggestions);
  await openTab(/Suggestions/);

  fireEvent.press(await screen.findByRole('checkbox', {name: 'Yaban'}));
  fireEvent.press(screen.getByRole('button', {name: 'Select all'}));
  fireEvent.press(screen.getByRole('button', {name: 'Approve these'}));

  await screen.findByText('No suggestions waiting');
  expect(api.getRequests('decideBookSuggestions')[0]?.body).toEqual({
    bookIds: suggestions.map(({id}) => id),
    decision: 'approve',
  });
});

it('rejects a suggestion with a reason', async () => {
  api.records.bookSuggestions.push(buildBookSuggestion());
  await openTab(/Suggestions/);

  fireEvent.press(await screen.findByRole('button', {name: 'Reject'}));
  fireEvent.press(await screen.findByRole('radio', {name: 'Not a book'}));
  fireEvent.press(screen.getByRole('button', {name: 'Reject'}));

  await screen.findByText('No suggestions waiting');
  expect(api.getRequests('decideBookSuggestions')[0]?.body).toMatchObject({
    decision: 'reject',
    reason: 'The Library lists only books.',
  });
});

it('shows the current and the proposed value of a correction', async () => {
  api.records.bookCorrections.push(buildBookCorrection());

  await openTab(/Corrections/);

  expect(
    await screen.findByLabelText('Pages. Now: 160. Proposed: 164'),
  ).toBeOnTheScreen();
});

it('removes an applied correction from the list', async () => {
  api.records.bookCorrections.push(buildBookCorrection());
  await openTab(/Corrections/);

  fireEvent.press(await screen.findByRole('button', {name: 'Apply'}));

  expect(await screen.findByText('No corrections waiting')).toBeOnTheScreen();
});

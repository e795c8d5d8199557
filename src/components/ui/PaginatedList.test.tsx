import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, RefreshControl} from 'react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {ApiError, createNetworkError} from '../../services/api/ApiError';
import AppText from './AppText';
import EmptyState from './EmptyState';
import PaginatedList from './PaginatedList';

const createPage = (ids: string[], nextCursor: string | null = null) => ({
  data: {items: ids.map(id => ({id})), nextCursor},
});

const fetchPage = jest.fn<Promise<ReturnType<typeof createPage>>, []>();
const networkError = createNetworkError('Connection refused');

const BookList = () => {
  const query = usePaginatedQuery({queryKey: ['books'], fetchPage});

  return (
    <PaginatedList
      query={query}
      renderItem={({item}) => <AppText>{item.id}</AppText>}
      empty={<EmptyState title="No books" />}
    />
  );
};

const pressRetry = async () =>
  fireEvent.press(await screen.findByRole('button', {name: 'Try again'}));

const renderAndRefresh = async () => {
  await renderComponent(<BookList />);
  await screen.findByText('Huzur');
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await act(() => jest.runOnlyPendingTimersAsync());
};

beforeEach(() => {
  fetchPage.mockReset();
  onlineManager.setOnline(true);
});

it('shows a skeleton until the first page arrives', async () => {
  fetchPage.mockReturnValue(new Promise(() => {}));

  await renderComponent(<BookList />);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows the empty state for an empty page', async () => {
  fetchPage.mockResolvedValue(createPage([]));

  await renderComponent(<BookList />);

  expect(await screen.findByText('No books')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);

  await renderComponent(<BookList />);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('announces a failed first page', async () => {
  fetchPage.mockRejectedValue(networkError);

  await renderComponent(<BookList />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Couldn’t reach the server.',
  );
});

it('retries a failed first page', async () => {
  fetchPage
    .mockRejectedValueOnce(networkError)
    .mockResolvedValue(createPage(['Huzur']));
  await renderComponent(<BookList />);

  await pressRetry();

  expect(await screen.findByText('Huzur')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  fetchPage
    .mockResolvedValueOnce(createPage(['Huzur'], 'next'))
    .mockResolvedValue(createPage(['Dava']));

  await renderComponent(<BookList />);

  expect(await screen.findByText('Dava')).toBeOnTheScreen();
});

it('retries a failed next page and keeps the first', async () => {
  fetchPage
    .mockResolvedValueOnce(createPage(['Huzur'], 'next'))
    .mockRejectedValueOnce(networkError)
    .mockResolvedValue(createPage(['Dava']));
  await renderComponent(<BookList />);

  await pressRetry();

  expect(await screen.findByText('Dava')).toBeOnTheScreen();
  expect(screen.getByText('Huzur')).toBeOnTheScreen();
});

it('refetches on pull-to-refresh', async () => {
  fetchPage
    .mockResolvedValueOnce(createPage(['Huzur']))
    .mockResolvedValue(createPage(['Dava']));

  await renderAndRefresh();

  expect(screen.getByText('Dava')).toBeOnTheScreen();
});

it('keeps its rows when a refresh fails', async () => {
  fetchPage
    .mockResolvedValueOnce(createPage(['Huzur']))
    .mockRejectedValue(networkError);

  await renderAndRefresh();

  expect(screen.getByText('Huzur')).toBeOnTheScreen();
});

it.each([
  [403, 'forbidden', 'You don’t have access'],
  [403, 'members_only', 'Members only'],
  [404, 'not_found', 'This page is missing'],
])(
  'replaces its rows when a refresh answers %d',
  async (status, code, expectedTitle) => {
    fetchPage
      .mockResolvedValueOnce(createPage(['Huzur']))
      .mockRejectedValue(new ApiError({status, code, message: code}));

    await renderAndRefresh();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Huzur')).toBeNull();
  },
);

it('offers to go back from a forbidden list', async () => {
  fetchPage.mockRejectedValue(
    new ApiError({status: 403, code: 'members_only', message: ''}),
  );
  const {navigation} = await renderComponent(<BookList />);

  fireEvent.press(screen.getByRole('button', {name: 'Go back'}));

  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});

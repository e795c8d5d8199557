import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {createFakeKeyValueStorage} from '../../../dev/testing/fakes/storage';
import {
  createPersistOptions,
  MAX_CACHE_LENGTH,
  MAX_PERSISTED_PAGES,
  PERSISTED_QUERY,
} from './persistence';

const createClient = (queries = PERSISTED_QUERY) =>
  new QueryClient({defaultOptions: {queries}});

const saveAndRestore = async queryClient => {
  const options = createPersistOptions(createFakeKeyValueStorage(), 'queries');
  const restoredClient = new QueryClient();
  await persistQueryClientSave({queryClient, ...options});
  await persistQueryClientRestore({queryClient: restoredClient, ...options});
  return restoredClient;
};

it('omits a query that did not opt in', async () => {
  const queryClient = createClient({gcTime: Infinity});
  queryClient.setQueryData(['search'], 'results');

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['search'])).toBeUndefined();
});

it('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['feed'], 'posts');
  await queryClient.prefetchQuery({
    queryKey: ['feed'],
    queryFn: () => Promise.reject(new Error('Offline')),
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['feed'])).toBe('posts');
});

it('keeps only the first pages of a paginated query', async () => {
  const queryClient = createClient();
  const pages = Array.from({length: 10}, (_, index) => index);
  queryClient.setQueryData(['feed'], {pages, pageParams: pages});

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['feed']).pages).toEqual(
    pages.slice(0, MAX_PERSISTED_PAGES),
  );
});

it('drops the oldest query when the cache exceeds its size limit', async () => {
  const queryClient = createClient();
  const largeValue = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['old'], largeValue, {updatedAt: 1});
  queryClient.setQueryData(['new'], largeValue, {updatedAt: 2});

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({}).map(([key]) => key)).toEqual([
    ['new'],
  ]);
});

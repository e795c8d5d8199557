import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type {KeyValueStorage} from '../device/storage';

const CACHE_FORMAT_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
export const MAX_PERSISTED_PAGES = 3;
/** At most 1.8 MB as UTF-8; Android cannot read a value above about 2 MB. */
export const MAX_CACHE_LENGTH = 600_000;

/** Spread into the options of a query that must open offline after a restart. */
export const PERSISTED_QUERY = {meta: {isPersisted: true}, gcTime: Infinity};

type DehydratedQuery = DehydratedState['queries'][number];

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

export const truncatePages = ({
  pages,
  pageParams,
}: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, MAX_PERSISTED_PAGES),
  pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES),
});

const limitPages = (query: DehydratedQuery): DehydratedQuery => {
  if (!isInfiniteData(query.state.data)) {
    return query;
  }
  const data = truncatePages(query.state.data);
  return {...query, state: {...query.state, data}};
};

/** Keeps the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
const serializeClient = (client: PersistedClient): string => {
  const newestFirst = client.clientState.queries
    .map(limitPages)
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  const queries: DehydratedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const {length} = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
};

export const createPersistOptions = (
  storage: KeyValueStorage,
  key: string,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: createAsyncStoragePersister({
    storage,
    key,
    serialize: serializeClient,
  }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: MAX_CACHE_AGE_MS,
  hydrateOptions: {defaultOptions: {queries: PERSISTED_QUERY}},
  dehydrateOptions: {
    // The default would drop a query's data as soon as one refetch fails.
    shouldDehydrateQuery: query =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
  },
});

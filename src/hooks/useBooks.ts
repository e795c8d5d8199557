import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  getBook,
  joinWorks,
  listCollectionBooks,
  listContributorWorks,
  listFollowedReaders,
  listOtherEditions,
  searchBooks,
  splitEdition,
  suggestBook,
} from '../services/api/generated/sdk.gen';
import type {
  BookCollection,
  ContributorRole,
  SuggestBookRequest,
} from '../services/api/generated/types.gen';
import {findCachedEntity} from '../services/query/entityCache';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {bookKeys} from '../services/queryKeys/books';
import type {PartialBook} from '../utils/shelfChanges';
import {useIsOnline} from './useIsOnline';
import {usePendingShelfItems} from './useOutbox';
import {usePaginatedQuery} from './usePaginatedQuery';

/** Until the book arrives, its data is the summary that a list or the outbox holds. */
export const useBook = (bookId: string) => {
  const queryClient = useQueryClient();
  const [pendingItem] = usePendingShelfItems(bookId);

  return useQuery<PartialBook>({
    queryKey: bookKeys.detail(bookId),
    queryFn: async ({signal}) => (await getBook({path: {bookId}, signal})).data,
    placeholderData: () =>
      findCachedEntity<PartialBook>(queryClient, bookId, 'ratingSum') ??
      pendingItem?.book,
    ...PERSISTED_QUERY,
  });
};

/** Keeps the previous results on screen while the next ones load. */
export const useBookSearch = (text: string) => {
  const isOnline = useIsOnline();

  return usePaginatedQuery({
    queryKey: bookKeys.search(text),
    fetchPage: (cursor, signal) =>
      searchBooks({query: {q: text, cursor}, signal}),
    enabled: text !== '',
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
};

export const useBookCollection = (collection: BookCollection) =>
  usePaginatedQuery({
    queryKey: bookKeys.collection(collection),
    fetchPage: (cursor, signal) =>
      listCollectionBooks({query: {collection, cursor}, signal}),
    ...PERSISTED_QUERY,
  });

export const useContributorWorks = (name: string, role: ContributorRole) =>
  usePaginatedQuery({
    queryKey: bookKeys.contributor(name, role),
    fetchPage: (cursor, signal) =>
      listContributorWorks({query: {name, role, cursor}, signal}),
  });

export const useOtherEditions = (bookId: string) =>
  usePaginatedQuery({
    queryKey: bookKeys.editions(bookId),
    fetchPage: (cursor, signal) =>
      listOtherEditions({path: {bookId}, query: {cursor}, signal}),
  });

export const useFollowedReaders = (bookId: string) =>
  usePaginatedQuery({
    queryKey: bookKeys.readers(bookId),
    fetchPage: (cursor, signal) =>
      listFollowedReaders({path: {bookId}, query: {cursor}, signal}),
  });

/** Resolves to the book that has the ISBN, if the catalog knows it. */
export const useIsbnLookup = () =>
  useMutation({
    mutationFn: async (isbn: string) =>
      (await searchBooks({query: {q: isbn}})).data.items.at(0),
    meta: {handledErrorCodes: 'all'},
  });

const useRefreshBooks = () => {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({queryKey: bookKeys.all});
  };
};

export const useSuggestBook = () =>
  useMutation({
    mutationFn: async (body: SuggestBookRequest) => {
      const {data, status} = await suggestBook({body});
      return {book: data, isCreated: status === 201};
    },
    onSuccess: useRefreshBooks(),
  });

export const useJoinWorks = (bookId: string) =>
  useMutation({
    mutationFn: (otherBookId: string) =>
      joinWorks({path: {bookId}, body: {bookId: otherBookId}}),
    onSuccess: useRefreshBooks(),
  });

export const useSplitEdition = (bookId: string) =>
  useMutation({
    mutationFn: () => splitEdition({path: {bookId}}),
    onSuccess: useRefreshBooks(),
  });

import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  deleteReading,
  finishReading,
  getReading,
  listClubReadings,
  listReadingClubs,
  startReading,
} from '../services/api/generated/sdk.gen';
import type {ReadingDetail} from '../services/api/generated/types.gen';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {refreshReadingQueries} from '../services/query/readingCache';
import {clubKeys} from '../services/queryKeys/clubs';
import {readingKeys} from '../services/queryKeys/readings';
import {useRefreshClub} from './useClubs';
import {usePaginatedQuery} from './usePaginatedQuery';
import {useSocketEvent} from './useSocketEvents';

export const useReading = (readingId = '') =>
  useQuery({
    queryKey: readingKeys.detail(readingId),
    queryFn: async ({signal}) =>
      (await getReading({path: {readingId}, signal})).data,
    enabled: readingId !== '',
    ...PERSISTED_QUERY,
  });

export const useClubReadings = (clubId: string) =>
  usePaginatedQuery({
    queryKey: readingKeys.history(clubId),
    fetchPage: (cursor, signal) =>
      listClubReadings({path: {clubId}, query: {cursor}, signal}),
    staleTime: 0,
  });

/** The clubs that are reading any edition of the book. */
export const useReadingClubs = (bookId: string) =>
  usePaginatedQuery({
    queryKey: clubKeys.readingBook(bookId),
    fetchPage: (cursor, signal) =>
      listReadingClubs({path: {bookId}, query: {cursor}, signal}),
  });

export const useRefreshReadings = () => {
  const queryClient = useQueryClient();
  return () => refreshReadingQueries(queryClient);
};

/** Applies the notes, replies and checkpoints that other members write. */
export const useReadingUpdates = (): void =>
  useSocketEvent('reading:changed', useRefreshReadings());

export const useStartReading = (clubId: string) =>
  useMutation({
    mutationFn: (bookId: string) =>
      startReading({path: {clubId}, body: {bookId}}),
    onSuccess: useRefreshClub(clubId),
  });

export const useFinishReading = ({id: readingId, clubId}: ReadingDetail) =>
  useMutation({
    mutationFn: () => finishReading({path: {readingId}}),
    onSuccess: useRefreshClub(clubId),
  });

export const useDeleteReading = (
  {id: readingId, clubId}: ReadingDetail,
  onDeleted: () => void,
) => {
  const refreshClub = useRefreshClub(clubId);

  return useMutation({
    mutationFn: () => deleteReading({path: {readingId}}),
    onSuccess: () => {
      onDeleted();
      refreshClub();
    },
  });
};

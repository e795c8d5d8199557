import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  createNote,
  deleteNote,
  getNote,
  listNotes,
  updateNote,
} from '../services/api/generated/sdk.gen';
import type {
  CreateNoteRequest,
  Note,
} from '../services/api/generated/types.gen';
import {
  findCachedEntity,
  removeCachedItems,
} from '../services/query/entityCache';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {refreshReadingQueries} from '../services/query/readingCache';
import {readingKeys} from '../services/queryKeys/readings';
import {pickChangedFields} from '../utils/changedFields';
import {useIdempotencyHeaders} from './useIdempotencyHeaders';
import {usePaginatedQuery} from './usePaginatedQuery';
import {useRefreshReadings} from './useReadings';
import {useSpoilerReveal} from './useSpoilerReveal';

const PAGE_SIZE = 50;

export const useNotes = (readingId: string) => {
  const {isRevealed: reveal} = useSpoilerReveal(readingId);

  return usePaginatedQuery({
    queryKey: readingKeys.notes(readingId, reveal),
    fetchPage: (cursor, signal) =>
      listNotes({
        path: {readingId},
        query: {cursor, reveal, limit: PAGE_SIZE},
        signal,
      }),
    ...(reveal ? {placeholderData: keepPreviousData} : PERSISTED_QUERY),
  });
};

export const useNote = (noteId: string) => {
  const queryClient = useQueryClient();
  const {isRevealed: reveal} = useSpoilerReveal(noteId);

  return useQuery<Note>({
    queryKey: readingKeys.note(noteId, reveal),
    queryFn: async ({signal}) =>
      (await getNote({path: {noteId}, query: {reveal}, signal})).data,
    placeholderData: () => findCachedEntity<Note>(queryClient, noteId),
  });
};

/** Edits `note`, or creates one without it. */
export const useSaveNote = (readingId: string, note?: Note) => {
  const headers = useIdempotencyHeaders();

  return useMutation({
    mutationFn: (body: CreateNoteRequest) =>
      note
        ? updateNote({
            path: {noteId: note.id},
            body: pickChangedFields(
              {
                page: note.viewerPage.page,
                text: note.text ?? '',
                quotation: note.quotation,
              },
              body,
            ),
          })
        : createNote({path: {readingId}, body, headers}),
    onSuccess: useRefreshReadings(),
  });
};

export const useDeleteNote = (noteId: string, onDeleted: () => void) => {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteNote({path: {noteId}}),
    onSuccess: () => {
      onDeleted();
      removeCachedItems(queryClient, item => item.id === noteId);
      refreshReadingQueries(queryClient);
    },
  });
};

import {useMutation} from '@tanstack/react-query';

import {
  createNoteReply,
  deleteNoteReply,
  listNoteReplies,
  updateNoteReply,
} from '../services/api/generated/sdk.gen';
import {readingKeys} from '../services/queryKeys/readings';
import {usePaginatedQuery} from './usePaginatedQuery';
import {useRefreshReadings} from './useReadings';
import {useSpoilerReveal} from './useSpoilerReveal';
import type {TextDraft} from './useTextDraft';

const PAGE_SIZE = 100;

export const useNoteReplies = (noteId: string) => {
  const {isRevealed: reveal} = useSpoilerReveal(noteId);

  return usePaginatedQuery({
    queryKey: readingKeys.replies(noteId, reveal),
    fetchPage: (cursor, signal) =>
      listNoteReplies({
        path: {noteId},
        query: {cursor, reveal, limit: PAGE_SIZE},
        signal,
      }),
  });
};

export const useCreateReply = (
  noteId: string,
  onCreated: (draft: TextDraft) => void,
) => {
  const refreshReadings = useRefreshReadings();

  return useMutation({
    mutationFn: ({text, idempotencyKey}: TextDraft) =>
      createNoteReply({
        path: {noteId},
        body: {text},
        headers: {'Idempotency-Key': idempotencyKey},
      }),
    onSuccess: async (_response, draft) => {
      await refreshReadings();
      onCreated(draft);
    },
  });
};

export const useUpdateReply = (replyId: string) =>
  useMutation({
    mutationFn: (text: string) =>
      updateNoteReply({path: {replyId}, body: {text}}),
    onSuccess: useRefreshReadings(),
  });

export const useDeleteReply = (replyId: string) =>
  useMutation({
    mutationFn: () => deleteNoteReply({path: {replyId}}),
    onSuccess: useRefreshReadings(),
  });

import {useMutation} from '@tanstack/react-query';

import {
  createCheckpoint,
  deleteCheckpoint,
  listCheckpoints,
  updateCheckpoint,
} from '../services/api/generated/sdk.gen';
import type {
  Checkpoint,
  CreateCheckpointRequest,
} from '../services/api/generated/types.gen';
import {PERSISTED_QUERY} from '../services/query/persistence';
import {readingKeys} from '../services/queryKeys/readings';
import {pickChangedFields} from '../utils/changedFields';
import {useIdempotencyHeaders} from './useIdempotencyHeaders';
import {usePaginatedQuery} from './usePaginatedQuery';
import {useRefreshReadings} from './useReadings';

export const useCheckpoints = (readingId: string) =>
  usePaginatedQuery({
    queryKey: readingKeys.checkpoints(readingId),
    fetchPage: (cursor, signal) =>
      listCheckpoints({path: {readingId}, query: {cursor}, signal}),
    ...PERSISTED_QUERY,
    // No socket event announces that a count has changed.
    staleTime: 0,
  });

/** Edits `checkpoint`, or creates one without it. */
export const useSaveCheckpoint = (
  readingId: string,
  checkpoint?: Checkpoint,
) => {
  const headers = useIdempotencyHeaders();

  return useMutation({
    mutationFn: (body: CreateCheckpointRequest) =>
      checkpoint
        ? updateCheckpoint({
            path: {readingId, checkpointId: checkpoint.id},
            body: pickChangedFields(
              {...checkpoint, page: checkpoint.viewerPage.page},
              body,
            ),
          })
        : createCheckpoint({path: {readingId}, body, headers}),
    onSuccess: useRefreshReadings(),
  });
};

export const useDeleteCheckpoint = (readingId: string) =>
  useMutation({
    mutationFn: (checkpointId: string) =>
      deleteCheckpoint({path: {readingId, checkpointId}}),
    onSuccess: useRefreshReadings(),
  });

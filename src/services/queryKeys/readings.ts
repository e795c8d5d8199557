import {shelfKeys} from './shelf';

// These queries depend on the user's page, so each shelf change refetches them.
const all = [...shelfKeys.all, 'readings'];

export const readingKeys = {
  all,
  history: (clubId: string) => [...all, 'history', clubId],
  detail: (readingId: string) => [...all, 'detail', readingId],
  checkpoints: (readingId: string) => [...all, 'checkpoints', readingId],
  notes: (readingId: string, reveal: boolean) => [
    ...all,
    'notes',
    readingId,
    reveal,
  ],
  note: (noteId: string, reveal: boolean) => [...all, 'note', noteId, reveal],
  replies: (noteId: string, reveal: boolean) => [
    ...all,
    'replies',
    noteId,
    reveal,
  ],
  spoilerPage: (messageId: string) => [...all, 'spoilerPage', messageId],
};

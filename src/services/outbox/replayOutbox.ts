import {ApiError, isRetryableError} from '../api/ApiError';
import {
  updateOutboxItem,
  type OutboxItem,
  type OutboxStore,
  type ShelfOutboxItem,
} from './outboxItem';

export type ReplayOptions = {
  store: OutboxStore;
  sendItem: (item: OutboxItem, signal: AbortSignal) => Promise<void>;
  /** Called once the item has left the stored outbox. */
  onSent: (item: OutboxItem) => void;
  onRefused: (item: OutboxItem, error: ApiError) => void;
};

/** Returns what remains of a refused change after a newer one was applied. */
const dropSupersededFields = (
  older: ShelfOutboxItem,
  {changes, createdAt}: ShelfOutboxItem,
): ShelfOutboxItem[] => {
  const remainingFields = Object.entries(older.changes ?? {}).filter(
    ([field]) => changes !== null && !(field in changes),
  );
  // The server ignores a change that is dated before the entry's latest one.
  return remainingFields.length > 0
    ? [{...older, createdAt, changes: Object.fromEntries(remainingFields)}]
    : [];
};

const removeSentItem = (
  items: OutboxItem[],
  sent: OutboxItem,
): OutboxItem[] => {
  const sentIndex = items.findIndex(item => item.id === sent.id);

  return items.flatMap((item, index): OutboxItem[] => {
    if (index === sentIndex) {
      return [];
    }
    const isOlderChangeOfBook =
      index < sentIndex &&
      item.type === 'shelf' &&
      sent.type === 'shelf' &&
      item.book.id === sent.book.id;
    return isOlderChangeOfBook ? dropSupersededFields(item, sent) : [item];
  });
};

/** A 401 ends the session, and the item waits for the account's next one. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && !isRetryableError(error) && error.status !== 401;

export const findPendingItem = (store: OutboxStore): OutboxItem | undefined =>
  store.getState().items.find(item => !item.error);

/**
 * Sends the pending items in order. A refused item is marked and skipped; any
 * other failure rejects, so that no later item overtakes that one.
 */
export const replayOutbox = async (
  {store, sendItem, onSent, onRefused}: ReplayOptions,
  signal: AbortSignal,
): Promise<void> => {
  let item = findPendingItem(store);
  while (item && !signal.aborted) {
    try {
      await sendItem(item, signal);
      await store.save({items: removeSentItem(store.getState().items, item)});
      onSent(item);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const {status, code, message, suspendedUntil} = error;
      await updateOutboxItem(store, item.id, {
        error: {status, code, message, suspendedUntil},
      });
      onRefused(item, error);
    }
    item = findPendingItem(store);
  }
};

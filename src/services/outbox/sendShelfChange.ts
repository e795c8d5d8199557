import {removeShelfEntry, setShelfEntry} from '../api/generated/sdk.gen';
import type {PrivateShelfEntry} from '../api/generated/types.gen';
import type {ShelfOutboxItem} from './outboxItem';

/** Returns the stored entry, or null after a removal. */
export const sendShelfChange = async (
  {book, changes, createdAt}: ShelfOutboxItem,
  signal: AbortSignal,
): Promise<PrivateShelfEntry | null> => {
  const path = {bookId: book.id};
  // The server compares sentAt with its own clock to correct changedAt.
  const timing = {changedAt: createdAt, sentAt: new Date().toISOString()};
  if (changes) {
    const body = {...changes, ...timing};
    return (await setShelfEntry({path, body, signal})).data;
  }
  await removeShelfEntry({path, query: timing, signal});
  return null;
};

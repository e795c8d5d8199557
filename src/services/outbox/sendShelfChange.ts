import {client} from '../api/generated/client.gen';
import type {ShelfOutboxItem} from './outboxItem';

export const sendShelfChange = async (
  {book, changes, createdAt}: ShelfOutboxItem,
  signal: AbortSignal,
): Promise<void> => {
  const request = {
    url: `/shelf/${book.id}`,
    security: [{scheme: 'bearer', type: 'http'}] as const,
    signal,
  };
  if (changes) {
    await client.put({...request, body: {...changes, changedAt: createdAt}});
  } else {
    await client.delete({...request, query: {changedAt: createdAt}});
  }
};

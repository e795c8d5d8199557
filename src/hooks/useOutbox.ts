import {useQueryClient} from '@tanstack/react-query';
import {useShallow} from 'zustand/react/shallow';

import {useServices} from '../context/ServicesContext';
import type {
  OutboxItem,
  PostOutboxItem,
  ShelfOutboxItem,
} from '../services/outbox/outboxItem';
import {refreshShelfQueries} from '../services/query/shelfCache';
import {
  discardOutboxItem,
  useOutboxStore,
  useUploadProgressStore,
} from '../stores/outboxStore';

/** The queued posts, refused ones included, oldest first. */
export const useOutboxPosts = (): PostOutboxItem[] =>
  useOutboxStore(
    useShallow(state => state.items.filter(item => item.type === 'post')),
  );

/** The shelf changes that the server has neither applied nor refused, oldest first. */
export const usePendingShelfItems = (bookId?: string): ShelfOutboxItem[] =>
  useOutboxStore(
    useShallow(state =>
      state.items
        .filter(item => item.type === 'shelf')
        .filter(item => !item.error && (!bookId || item.book.id === bookId)),
    ),
  );

export const useUploadProgress = (itemId: string): number | undefined =>
  useUploadProgressStore(progress => progress[itemId]);

export const useDiscardOutboxItem = () => {
  const {photos} = useServices();
  const queryClient = useQueryClient();

  return async (item: OutboxItem): Promise<void> => {
    await discardOutboxItem(item, photos);
    if (item.type === 'shelf') {
      refreshShelfQueries(queryClient, item.book.id);
    }
  };
};

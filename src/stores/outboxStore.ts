import {v4 as generateUuid} from 'uuid';
import {create} from 'zustand';

import type {BookSummary} from '../services/api/generated/types.gen';
import type {PhotoService} from '../services/device/photos';
import {
  updateOutboxItem,
  type OutboxItem,
  type OutboxState,
  type PostContent,
} from '../services/outbox/outboxItem';
import type {ShelfChanges} from '../utils/shelfChanges';
import {createPersistedStore} from './createPersistedStore';

/** The signed-in account's unsent writes, oldest first. */
export const useOutboxStore = createPersistedStore<OutboxState>({
  name: 'outbox',
  version: 1,
  initialState: {items: []},
});

/** The uploaded fraction of a post's photos, from 0 to 1, by item id. */
export const useUploadProgressStore = create<Record<string, number>>(
  () => ({}),
);

const getItems = (): OutboxItem[] => useOutboxStore.getState().items;

const createItemBase = (id = generateUuid()) => ({
  id,
  createdAt: new Date().toISOString(),
});

/** Queues `changes` to the book's shelf entry; null removes the entry. */
export const enqueueShelfChange = (
  book: BookSummary,
  changes: ShelfChanges | null,
): Promise<void> =>
  useOutboxStore.save({
    items: [...getItems(), {...createItemBase(), type: 'shelf', book, changes}],
  });

/**
 * Queues a post; the outbox owns its photo files from here on. An edit of the
 * refused item `replacedItemId` keeps that idempotency key, because an attempt
 * before the refusal may have committed.
 */
export const enqueuePost = (
  content: PostContent,
  replacedItemId?: string,
): Promise<void> =>
  useOutboxStore.save({
    items: [
      ...getItems().filter(item => item.id !== replacedItemId),
      {...createItemBase(replacedItemId), type: 'post', ...content},
    ],
  });

export const retryOutboxItem = (id: string): Promise<void> =>
  updateOutboxItem(useOutboxStore, id, {error: undefined});

export const deleteOutboxPhotos = async (
  item: OutboxItem,
  photos: PhotoService,
): Promise<void> => {
  if (item.type === 'post') {
    await Promise.all(item.photos.map(photo => photos.deletePhoto(photo)));
  }
};

export const discardOutboxItem = async (
  item: OutboxItem,
  photos: PhotoService,
): Promise<void> => {
  await useOutboxStore.save({
    items: getItems().filter(({id}) => id !== item.id),
  });
  await deleteOutboxPhotos(item, photos);
};

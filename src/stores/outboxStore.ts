import {v4 as generateUuid} from 'uuid';
import {create} from 'zustand';

import type {BookSummary} from '../services/api/generated/types.gen';
import type {PhotoService} from '../services/device/photos';
import type {
  OutboxItem,
  OutboxState,
  PostContent,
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
 * A refused post keeps its idempotency key, because an attempt before the
 * refusal may have committed. It gets a new one once the user has been told so.
 */
const getRetryId = ({id, error}: OutboxItem): string =>
  error?.code === 'post_already_published' ? generateUuid() : id;

/** Queues a post, in place of the item with `itemId` if any. The outbox then owns its photo files. */
export const enqueuePost = (
  content: PostContent,
  itemId?: string,
): Promise<void> => {
  const replacedItem = getItems().find(({id}) => id === itemId);
  const item: OutboxItem = {
    ...createItemBase(replacedItem ? getRetryId(replacedItem) : itemId),
    ...content,
    type: 'post',
    isEdited: replacedItem !== undefined,
  };
  return useOutboxStore.save({
    items: [...getItems().filter(other => other !== replacedItem), item],
  });
};

export const retryOutboxItem = (id: string): Promise<void> =>
  useOutboxStore.save({
    items: getItems().map(item =>
      item.id === id ? {...item, id: getRetryId(item), error: undefined} : item,
    ),
  });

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

import {hasErrorCode} from '../api/ApiError';
import {createPost} from '../api/generated/sdk.gen';
import {uploadPhoto} from '../api/uploadPhoto';
import type {FileService} from '../device/files';
import {
  updateOutboxItem,
  type OutboxStore,
  type PostOutboxItem,
} from './outboxItem';

type SendPostOptions = {
  store: OutboxStore;
  files: FileService;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

/** Uploads the photos that have no key yet, and stores each key as it arrives. */
const uploadPhotos = async (
  item: PostOutboxItem,
  {store, files, signal, onProgress}: SendPostOptions,
): Promise<string[]> => {
  const keys: string[] = [];
  for (const photo of item.photos) {
    if (photo.key) {
      keys.push(photo.key);
      continue;
    }
    const {key} = await uploadPhoto(files, photo, {
      signal,
      onProgress: fraction =>
        onProgress((keys.length + fraction) / item.photos.length),
    });
    keys.push(key);
    await updateOutboxItem(store, item.id, {
      photos: item.photos.map((stored, index) => ({
        ...stored,
        key: keys[index] ?? stored.key,
      })),
    });
  }
  return keys;
};

const uploadAndCreatePost = async (
  item: PostOutboxItem,
  options: SendPostOptions,
) => {
  const photoKeys = await uploadPhotos(item, options);
  const isDiscarded = !options.store
    .getState()
    .items.some(({id}) => id === item.id);
  if (isDiscarded) {
    return null;
  }
  const {data} = await createPost({
    body: {
      ...item.fields,
      photoKeys,
      changedAt: item.createdAt,
      sentAt: new Date().toISOString(),
    },
    headers: {'Idempotency-Key': item.id},
    signal: options.signal,
  });
  return data;
};

/** Returns the post, or null when `item` was discarded during its upload. */
export const sendPost = async (
  item: PostOutboxItem,
  options: SendPostOptions,
) => {
  try {
    return await uploadAndCreatePost(item, options);
  } catch (error) {
    if (!hasErrorCode(error, 'media_not_found')) {
      throw error;
    }
    // The server purges an upload that stays unattached for a day.
    const photos = item.photos.map(photo => ({...photo, key: undefined}));
    return uploadAndCreatePost({...item, photos}, options);
  }
};

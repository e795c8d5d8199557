import {buildUploadOptions} from '../api/apiClient';
import {hasErrorCode} from '../api/ApiError';
import {client} from '../api/generated/client.gen';
import type {FileService} from '../device/files';
import {
  updateOutboxItem,
  type OutboxStore,
  type PostOutboxItem,
} from './outboxItem';

const security = [{scheme: 'bearer', type: 'http'}] as const;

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
    const upload = buildUploadOptions(
      files.buildPhotoFormData(photo),
      fraction => onProgress((keys.length + fraction) / item.photos.length),
    );
    const {data} = await client.post<{201: {key: string}}, unknown, true>({
      url: '/media',
      security,
      ...upload,
      signal,
    });
    keys.push(data.key);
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
  const {data} = await client.post<{201: {id: string}}, unknown, true>({
    url: '/posts',
    security,
    body: {...item.fields, photoKeys},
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

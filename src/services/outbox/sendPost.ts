import {hasErrorCode} from '../api/ApiError';
import {createPost, deletePost, updatePost} from '../api/generated/sdk.gen';
import type {Post} from '../api/generated/types.gen';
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

const isDiscarded = (item: PostOutboxItem, store: OutboxStore): boolean =>
  store.getState().items.every(({id}) => id !== item.id);

/** Uploads the photos that have no key yet, and stores each key as it arrives. */
const uploadPhotos = async (
  item: PostOutboxItem,
  {store, files, signal, onProgress}: SendPostOptions,
): Promise<string[]> => {
  const keys: string[] = [];
  for (const photo of item.photos) {
    if (isDiscarded(item, store)) {
      break;
    }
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

const publishPost = async (
  item: PostOutboxItem,
  options: SendPostOptions,
): Promise<Post | null> => {
  const {store, signal} = options;
  const photoKeys = await uploadPhotos(item, options);
  if (isDiscarded(item, store)) {
    return null;
  }

  const {clubId, ...editableFields} = {...item.fields, photoKeys};
  const timing = {changedAt: item.createdAt, sentAt: new Date().toISOString()};
  const {data: post} = await createPost({
    body: {...editableFields, ...timing, clubId},
    headers: {'Idempotency-Key': item.id},
    signal,
  });

  const path = {postId: post.id};
  if (isDiscarded(item, store)) {
    await deletePost({path, signal});
    return null;
  }
  // If an earlier attempt committed, `post` is that version. Otherwise this changes nothing.
  return item.isEdited
    ? (await updatePost({path, body: editableFields, signal})).data
    : post;
};

/** Returns the post, or null when the user has discarded or deleted it meanwhile. */
export const sendPost = async (
  item: PostOutboxItem,
  options: SendPostOptions,
): Promise<Post | null> => {
  try {
    return await publishPost(item, options);
  } catch (error) {
    // An earlier attempt committed, and the user has deleted that post.
    if (hasErrorCode(error, 'post_already_published') && !item.isEdited) {
      return null;
    }
    // The server purges an upload that stays unattached for a day.
    if (hasErrorCode(error, 'media_not_found')) {
      const photos = item.photos.map(photo => ({...photo, key: undefined}));
      return publishPost({...item, photos}, options);
    }
    throw error;
  }
};

import type {ShelfChanges} from '../../utils/shelfChanges';
import type {ApiErrorDetails} from '../api/ApiError';
import type {BookSummary} from '../api/generated/types.gen';
import type {LocalPhoto} from '../device/photos';

export type PostFields = {
  kind: 'thought' | 'review';
  text: string;
  bookId?: string | null;
  rating?: number | null;
  clubId?: string | null;
  isSpoiler?: boolean;
};

/** `key` is set once the photo is uploaded, so that a retry skips it. */
export type OutboxPhoto = LocalPhoto & {key?: string};

type OutboxItemBase = {
  /** For a post, also its idempotency key. */
  id: string;
  createdAt: string;
  /** Why the server refused the item. Replay skips it until it is retried. */
  error?: ApiErrorDetails;
};

export type ShelfOutboxItem = OutboxItemBase & {
  type: 'shelf';
  book: BookSummary;
  /** Null removes the book from the shelf. */
  changes: ShelfChanges | null;
};

export type PostContent = {
  fields: PostFields;
  photos: OutboxPhoto[];
  book?: BookSummary | null;
};

export type PostOutboxItem = OutboxItemBase &
  PostContent & {
    type: 'post';
    /** The server may hold an earlier version under the same idempotency key. */
    isEdited?: boolean;
  };

export type OutboxItem = ShelfOutboxItem | PostOutboxItem;

export type OutboxState = {items: OutboxItem[]};

export type OutboxStore = {
  getState: () => OutboxState;
  save: (state: Partial<OutboxState>) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
};

export const updateOutboxItem = (
  store: OutboxStore,
  id: string,
  update: Partial<Omit<PostOutboxItem, 'id' | 'type' | 'book'>>,
): Promise<void> =>
  store.save({
    items: store
      .getState()
      .items.map(item => (item.id === id ? {...item, ...update} : item)),
  });

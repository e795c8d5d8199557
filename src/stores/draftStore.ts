import type {
  BookSummary,
  Photo,
  PostKind,
} from '../services/api/generated/types.gen';
import type {OutboxPhoto} from '../services/outbox/outboxItem';
import {createPersistedStore} from './createPersistedStore';

/** A file on the device or, in the edit of a published post, an uploaded photo. */
export type DraftPhoto = OutboxPhoto | Photo;

export type PostDraft = {
  kind: PostKind;
  text: string;
  isSpoiler: boolean;
  photos: DraftPhoto[];
  book: BookSummary | null;
  rating: number | null;
  clubId: string | null;
};

export const EMPTY_DRAFT: PostDraft = {
  kind: 'thought',
  text: '',
  isSpoiler: false,
  photos: [],
  book: null,
  rating: null,
  clubId: null,
};

/** One draft for each entry point, so that starting a review never overwrites a thought. */
export const useDraftStore = createPersistedStore<{
  drafts: Record<string, PostDraft | undefined>;
}>({
  name: 'drafts',
  version: 1,
  initialState: {drafts: {}},
});

/** An undefined `draft` deletes the stored one. */
export const storeDraft = (
  draftKey: string,
  draft: PostDraft | undefined,
): Promise<void> =>
  useDraftStore.save({
    drafts: {...useDraftStore.getState().drafts, [draftKey]: draft},
  });

export const isLocalPhoto = (photo: DraftPhoto): photo is OutboxPhoto =>
  'fileName' in photo;

export const listDraftPhotos = (): OutboxPhoto[] =>
  Object.values(useDraftStore.getState().drafts)
    .flatMap(draft => draft?.photos ?? [])
    .filter(isLocalPhoto);

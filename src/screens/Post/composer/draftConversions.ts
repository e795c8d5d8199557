import type {Post} from '../../../services/api/generated/types.gen';
import type {PostContent} from '../../../services/outbox/outboxItem';
import {isLocalPhoto, type PostDraft} from '../../../stores/draftStore';

/** A draft keeps its rating while it is a thought, in case it becomes a review again. */
export const toEditableFields = ({
  kind,
  text,
  isSpoiler,
  book,
  rating,
}: PostDraft) => ({
  kind,
  text: text.trim(),
  isSpoiler,
  bookId: book?.id ?? null,
  rating: kind === 'review' ? rating : null,
});

export const toOutboxContent = (draft: PostDraft): PostContent => ({
  fields: {...toEditableFields(draft), clubId: draft.clubId},
  photos: draft.photos.filter(isLocalPhoto),
  book: draft.book,
});

export const createDraftFromOutbox = ({
  fields,
  photos,
  book = null,
}: PostContent): PostDraft => {
  const {kind, text, isSpoiler = false, rating = null, clubId = null} = fields;
  return {kind, text, isSpoiler, photos, book, rating, clubId};
};

export const createDraftFromPost = (post: Post): PostDraft => {
  const {kind, text, isSpoiler, photos, book, rating, clubId} = post;
  return {kind, text, isSpoiler, photos, book, rating, clubId};
};

import {countCodePoints} from '../../utils/text';
import {ApiError, type ApiErrorDetails} from '../api/ApiError';
import {limits} from '../api/generated/limits.gen';
import type {
  BookSummary,
  MessageSummary,
  SendMessageRequest,
} from '../api/generated/types.gen';
import type {LocalPhoto} from '../device/photos';

export const MAX_MESSAGE_LENGTH = limits.SendMessageRequest.text.maxLength;

/** `book` is the edition that `page` refers to. */
export type SpoilerMark = {page: number | null; book: BookSummary | null};

export type MessageDraft = {
  text: string;
  photo: LocalPhoto | null;
  book: BookSummary | null;
  replyTo: MessageSummary | null;
  spoiler: SpoilerMark | null;
};

export type PendingMessage = MessageDraft & {
  clientMessageId: string;
  channel: string;
  createdAt: string;
  /** Why the last attempt failed. Null while the message is queued. */
  error: ApiErrorDetails | null;
};

export const EMPTY_DRAFT: MessageDraft = {
  text: '',
  photo: null,
  book: null,
  replyTo: null,
  spoiler: null,
};

export const hasDraftContent = ({text, photo, book}: MessageDraft): boolean =>
  Boolean(text.trim() || photo || book);

export const canSendDraft = (draft: MessageDraft): boolean =>
  hasDraftContent(draft) && countCodePoints(draft.text) <= MAX_MESSAGE_LENGTH;

/** A plain object, since JSON omits the `message` of an Error. */
export const serializeSendError = (cause: unknown): ApiErrorDetails =>
  cause instanceof ApiError
    ? {...cause, message: cause.message}
    : {status: 0, code: 'unknown', message: String(cause)};

export const buildSendRequest = (
  {channel, clientMessageId, text, book, replyTo, spoiler}: PendingMessage,
  photoKey: string | undefined,
): SendMessageRequest => ({
  channel,
  clientMessageId,
  text,
  photoKey,
  bookId: book?.id,
  replyToId: replyTo?.id,
  isSpoiler: spoiler !== null,
  spoilerPage: spoiler?.page,
  spoilerBookId: spoiler?.book?.id,
});

import {limits} from '../services/api/generated/limits.gen';
import {countCodePoints} from './text';

export const MAX_POST_LENGTH = limits.CreatePostRequest.text.maxLength;
export const MAX_COMMENT_LENGTH = limits.CommentRequest.text.maxLength;
export const MAX_POST_PHOTO_COUNT = limits.CreatePostRequest.photoKeys.maxItems;

export const isTextValid = (text: string, maxLength: number): boolean =>
  text.trim() !== '' && countCodePoints(text) <= maxLength;

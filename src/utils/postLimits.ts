import {countCodePoints} from './text';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_POST_PHOTO_COUNT = 4;

export const isTextValid = (text: string, maxLength: number): boolean =>
  text.trim() !== '' && countCodePoints(text) <= maxLength;

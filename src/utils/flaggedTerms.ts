import {toTurkishLowerCase} from './text';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Lowercases without folding, because ı and i, or s and ş, distinguish words. */
export const normalizeWords = (text: string): string =>
  toTurkishLowerCase(text.normalize('NFC')).match(WORD_PATTERN)?.join(' ') ??
  '';

/** Returns the `terms` that `text` contains as whole words, as the server does. */
export const findFlaggedTerms = (
  text: string,
  terms: readonly string[],
): string[] => {
  const words = ` ${normalizeWords(text)} `;
  return terms.filter(term => words.includes(` ${term} `));
};

// The server notifies by the same rule: a mention is not part of a word, an
// e-mail address or a URL path.
const MENTION_PATTERN = /(?<![\p{L}\p{N}_@/])@(\w{3,20})(?![\p{L}\p{N}_])/u;
// Accepts any letter, because suggestions also match display names.
const PARTIAL_MENTION_PATTERN = /(?<![\p{L}\p{N}_@/])@([\p{L}\p{N}_]{0,20})$/u;
const WORD_REMAINDER_PATTERN = /^\w* ?/;

export type TextSegment = {text: string; handle: string | null};

export const splitMentions = (text: string): TextSegment[] =>
  // `split` puts the captured handles at the odd indexes.
  text
    .split(MENTION_PATTERN)
    .map((part, index) =>
      index % 2 === 1
        ? {text: `@${part}`, handle: part.toLowerCase()}
        : {text: part, handle: null},
    );

/** Returns what follows the `@` that is being typed at `cursorIndex`, if any. */
export const findMentionQuery = (
  text: string,
  cursorIndex: number,
): string | null =>
  PARTIAL_MENTION_PATTERN.exec(text.slice(0, cursorIndex))?.[1] ?? null;

/** Replaces the mention that is being typed at `cursorIndex` with `handle` and a space. */
export const completeMention = (
  text: string,
  cursorIndex: number,
  handle: string,
) => {
  const before = text
    .slice(0, cursorIndex)
    .replace(PARTIAL_MENTION_PATTERN, `@${handle} `);
  const after = text.slice(cursorIndex).replace(WORD_REMAINDER_PATTERN, '');
  return {text: before + after, cursorIndex: before.length};
};

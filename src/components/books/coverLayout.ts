import {getInitial, splitWords} from '../../utils/text';

/** Every length in this module is in units of this view box. */
export const COVER_VIEW_BOX = '0 0 100 150';
export const COVER_HEIGHT_RATIO = 1.5;
export const TEXT_WIDTH = 84;
export const TITLE_HEIGHT = 54;
export const TITLE_LINE_HEIGHT = 1.17;

const MIN_TITLE_FONT_SIZE = 6;
const MAX_TITLE_FONT_SIZE = 14;
const FONT_SIZE_STEP = 0.5;
const SHORT_TITLE_FONT_SIZE = 24;
const SHORT_TITLE_MAX_LENGTH = 4;
const AUTHOR_FONT_SIZE = 6.8;
const ELLIPSIS = '…';

// The glyph widths of the title font, rounded up, in em. Native text
// cannot be measured before it is drawn, and its wrapping breaks long words.
const GLYPH_WIDTHS: [characters: string, width: number][] = [
  [' ', 0.25],
  ["j.,:;'’!", 0.35],
  ['ıil()', 0.38],
  ['ftI1', 0.45],
  ['s/-', 0.5],
  ['cerz', 0.55],
  ['agxyJ23456789?', 0.6],
  ['bdkopqvFLPS0', 0.64],
  ['hnuBEZ', 0.69],
  ['ACRTVXY', 0.75],
  ['DGKOQU', 0.8],
  ['HN&w', 0.9],
  ['mM…', 1],
];
const WIDEST_GLYPH_WIDTH = 1.1;

const widthByCharacter = new Map(
  GLYPH_WIDTHS.flatMap(([characters, width]) =>
    Array.from(characters, character => [character, width] as const),
  ),
);

const getGlyphWidth = (character: string): number => {
  const baseCharacter = character.normalize('NFD').charAt(0);
  return widthByCharacter.get(baseCharacter) ?? WIDEST_GLYPH_WIDTH;
};

export const estimateTextWidth = (text: string, fontSize: number): number =>
  fontSize *
  Array.from(text).reduce(
    (width, character) => width + getGlyphWidth(character),
    0,
  );

const fitsWidth = (line: string, fontSize: number): boolean =>
  estimateTextWidth(line, fontSize) <= TEXT_WIDTH;

const getMaxLineCount = (fontSize: number): number =>
  Math.floor(TITLE_HEIGHT / (fontSize * TITLE_LINE_HEIGHT));

const wrapWords = (words: string[], fontSize: number): string[] => {
  const lines: string[] = [];
  for (const word of words) {
    const lastLine = lines.at(-1);
    if (lastLine && fitsWidth(`${lastLine} ${word}`, fontSize)) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
};

export type TextLayout = {lines: string[]; fontSize: number};

const shrinkToWidth = (lines: string[], maxFontSize: number): TextLayout => ({
  lines,
  fontSize: Math.min(
    maxFontSize,
    ...lines.map(line => TEXT_WIDTH / estimateTextWidth(line, 1)),
  ),
});

const truncateLines = (lines: string[], maxLineCount: number): string[] =>
  lines
    .slice(0, maxLineCount)
    .map((line, index) =>
      index === maxLineCount - 1 && lines.length > maxLineCount
        ? line + ELLIPSIS
        : line,
    );

/** Wraps `title` between words, at the largest size that fits above the pattern. */
export const layOutTitle = (title: string): TextLayout => {
  if (title.length <= SHORT_TITLE_MAX_LENGTH) {
    return shrinkToWidth([title], SHORT_TITLE_FONT_SIZE);
  }
  const words = splitWords(title);
  for (
    let fontSize = MAX_TITLE_FONT_SIZE;
    fontSize >= MIN_TITLE_FONT_SIZE;
    fontSize -= FONT_SIZE_STEP
  ) {
    const lines = wrapWords(words, fontSize);
    if (
      lines.length <= getMaxLineCount(fontSize) &&
      lines.every(line => fitsWidth(line, fontSize))
    ) {
      return {lines, fontSize};
    }
  }
  const lines = truncateLines(
    wrapWords(words, MIN_TITLE_FONT_SIZE),
    getMaxLineCount(MIN_TITLE_FONT_SIZE),
  );
  return shrinkToWidth(lines, MIN_TITLE_FONT_SIZE);
};

const abbreviateGivenNames = (name: string): string =>
  splitWords(name)
    .map((word, index, words) =>
      index < words.length - 1 ? `${getInitial(word)}.` : word,
    )
    .join(' ');

/** One line; a long name is shortened to initials, as in "A. H. Tanpınar". */
export const layOutAuthor = (author: string): TextLayout =>
  shrinkToWidth(
    [
      fitsWidth(author, MIN_TITLE_FONT_SIZE)
        ? author
        : abbreviateGivenNames(author),
    ],
    AUTHOR_FONT_SIZE,
  );

import {
  coverPalettes,
  paleCoverPalettes,
  type CoverPalette,
} from '../../theme/palettes';
import {selectByHash} from '../../utils/hash';
import {coverPatterns, type CoverPattern} from './coverPatterns';

// The numbers of palettes and patterns are coprime, so one hash reaches every pair.

export const getCoverPalette = (bookId: string): CoverPalette =>
  selectByHash(Object.values(coverPalettes), bookId);

export const getCoverPattern = (bookId: string): CoverPattern =>
  selectByHash(Object.values(coverPatterns), bookId);

export const getCoverTint = (bookId: string): string => {
  const palette = getCoverPalette(bookId);
  return paleCoverPalettes.includes(palette)
    ? palette.patternColor
    : palette.backgroundColor;
};

import {coverPalettes, type CoverPalette} from '../../theme/palettes';
import {selectByHash} from '../../utils/hash';
import {coverPatterns, type CoverPattern} from './coverPatterns';

// The numbers of palettes and patterns are coprime, so one hash reaches every pair.

export const getCoverPalette = (bookId: string): CoverPalette =>
  selectByHash(Object.values(coverPalettes), bookId);

export const getCoverPattern = (bookId: string): CoverPattern =>
  selectByHash(Object.values(coverPatterns), bookId);

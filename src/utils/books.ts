import type {BookSummary} from '../services/api/generated/types.gen';

export const joinNames = (names: readonly string[]): string => names.join(', ');

export const getAverageRating = ({
  ratingSum,
  ratingCount,
}: Pick<BookSummary, 'ratingSum' | 'ratingCount'>): number | null =>
  ratingCount > 0 ? ratingSum / ratingCount : null;

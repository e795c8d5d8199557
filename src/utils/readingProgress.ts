import i18next from 'i18next';

import type {
  BookSummary,
  ViewerPage,
} from '../services/api/generated/types.gen';

export type ReadingProgress = {
  page: number;
  /** Null when neither the record nor the user has given one. */
  pageCount: number | null;
  /** The fraction of the book that the user has read. */
  position: number;
  isFinished: boolean;
};

export const getReadingProgress = ({
  pages,
  shelfEntry,
}: BookSummary): ReadingProgress => {
  const page = shelfEntry?.currentPage ?? 0;
  const pageCount = pages ?? shelfEntry?.pageCount ?? null;
  const isFinished = shelfEntry?.shelf === 'read';
  const position = pageCount ? page / pageCount : 0;
  return {page, pageCount, isFinished, position: isFinished ? 1 : position};
};

/** "146", or "~146" for a page that was converted from another edition. */
export const formatPageNumber = ({page, isApproximate}: ViewerPage): string =>
  isApproximate ? `~${page}` : String(page);

export const formatViewerPage = (viewerPage: ViewerPage): string =>
  i18next.t('readings.page', {page: formatPageNumber(viewerPage)});

/** "p. 146 / 382". */
export const formatProgress = ({page, pageCount}: ReadingProgress): string =>
  pageCount
    ? i18next.t('posts.feed.pageOfTotal', {page, total: pageCount})
    : i18next.t('readings.page', {page});

/** `label` and the page, or a phrase for a book that is finished or not started. */
export const describeProgress = (
  progress: ReadingProgress,
  label: string,
): string => {
  if (progress.isFinished) {
    return i18next.t('readings.progress.finished');
  }
  if (progress.page === 0) {
    return i18next.t('readings.progress.notStarted');
  }
  return `${label}: ${formatProgress(progress)}`;
};

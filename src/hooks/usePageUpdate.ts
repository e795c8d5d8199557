import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {countPassedNotes} from '../services/api/generated/sdk.gen';
import type {
  BookSummary,
  CountPassedNotesData,
} from '../services/api/generated/types.gen';
import {showToast} from '../services/toast';
import {getReadingProgress} from '../utils/readingProgress';
import {useAppNavigation} from './useAppNavigation';
import {useShelfActions} from './useShelfActions';

/** Shows how many margin notes a range of pages has opened. */
const useAnnounceNotes = (bookId: string) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return useMutation({
    mutationFn: (query: CountPassedNotesData['query']) =>
      countPassedNotes({path: {bookId}, query}),
    // Offline, the count waits for the connection like the page itself.
    networkMode: 'online',
    // The outbox saves the page, so a failed count loses nothing.
    meta: {handledErrorCodes: 'all'},
    onSuccess: ({data: {count, readingId}}, {previousPage}) => {
      if (readingId) {
        showToast({
          kind: 'success',
          message: t('readings.progress.notesOpened', {count}),
          action: {
            label: t('readings.progress.readNotes'),
            onPress: () =>
              navigation.navigate(
                'MarginNotes',
                {readingId, afterPage: previousPage},
                {pop: true},
              ),
          },
        });
      }
    },
  }).mutate;
};

/** Returns a function that queues the user's page in `book`. */
export const usePageUpdate = (book: BookSummary) => {
  const {changeEntry} = useShelfActions(book);
  const announceNotes = useAnnounceNotes(book.id);
  const {page: previousPage, isFinished} = getReadingProgress(book);

  return (page: number, pageCount: number): void => {
    changeEntry({
      currentPage: page,
      ...(book.pages === null && {pageCount}),
      ...(isFinished && {shelf: 'reading'}),
    });
    if (page > previousPage && !isFinished) {
      announceNotes({previousPage, page, pageCount});
    }
  };
};

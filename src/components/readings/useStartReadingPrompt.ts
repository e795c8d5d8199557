import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useStartReading} from '../../hooks/useReadings';
import type {BookSummary, Club} from '../../services/api/generated/types.gen';
import {showToast} from '../../services/toast';

/** Starts a reading at once, or after `<ConfirmDialog {...dialogProps}>` when that finishes another. */
export const useStartReadingPrompt = (club: Club) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const start = useStartReading(club.id);
  const [promptedBook, setPromptedBook] = useState<BookSummary | null>(null);
  const closeDialog = () => setPromptedBook(null);

  const startReading = ({id, title}: BookSummary) =>
    start.mutate(id, {
      onSuccess: ({data: {id: readingId}}) => {
        closeDialog();
        showToast({
          kind: 'success',
          message: t('readings.start.started', {title}),
          action: {
            label: t('readings.card.schedule'),
            onPress: () => navigation.navigate('ReadingSchedule', {readingId}),
          },
        });
      },
    });

  return {
    requestStart: club.currentReading ? setPromptedBook : startReading,
    isStarting: start.isPending,
    dialogProps: {
      visible: promptedBook !== null,
      destructive: false,
      title: t('readings.start.replaceTitle'),
      message: t('readings.start.replaceMessage'),
      confirmLabel: t('readings.start.replace'),
      loading: start.isPending,
      onConfirm: () => promptedBook && startReading(promptedBook),
      onClose: closeDialog,
    },
  };
};

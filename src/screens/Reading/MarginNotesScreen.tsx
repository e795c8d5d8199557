import {useTranslation} from 'react-i18next';

import Button from '../../components/ui/Button';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useNotes} from '../../hooks/useNotes';
import {useReading} from '../../hooks/useReadings';
import type {ScreenProps} from '../../navigation/routes';
import NoteList from './notes/NoteList';
import ReadingMenu from './ReadingMenu';
import ReadingSkeleton from './ReadingSkeleton';

const MarginNotesScreen = ({route, navigation}: ScreenProps<'MarginNotes'>) => {
  const {t} = useTranslation();
  const {readingId, afterPage} = route.params;
  const readingQuery = useReading(readingId);
  const notesQuery = useNotes(readingId);
  const loadedReading = getVisibleData(readingQuery);

  return (
    <Screen
      header={
        <ScreenHeader title={t('readings.notes.title')}>
          {loadedReading && <ReadingMenu reading={loadedReading} />}
        </ScreenHeader>
      }
      footer={
        loadedReading && (
          <Button
            icon="pen-line"
            label={t('readings.notes.add')}
            onPress={() => navigation.navigate('NoteEditor', {readingId})}
          />
        )
      }>
      <QueryContent
        query={readingQuery}
        skeleton={<ReadingSkeleton hasHeader />}>
        {reading => (
          <NoteList
            reading={reading}
            query={notesQuery}
            afterPage={afterPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
};

export default MarginNotesScreen;

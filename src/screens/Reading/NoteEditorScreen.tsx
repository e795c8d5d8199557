import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import ModalHeader from '../../components/ui/ModalHeader';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryContent from '../../components/ui/QueryContent';
import {
  getVisibleData,
  type QueryState,
} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import {useCurrentUserId} from '../../hooks/useCurrentUser';
import {useNote} from '../../hooks/useNotes';
import {useReading} from '../../hooks/useReadings';
import {useOptimisticBook} from '../../hooks/useShelfActions';
import type {ScreenProps} from '../../navigation/routes';
import type {Note, ReadingDetail} from '../../services/api/generated/types.gen';
import {radius} from '../../theme/metrics';
import {getReadingProgress} from '../../utils/readingProgress';
import NoteForm from './notes/NoteForm';
import PageCountPrompt from './PageCountPrompt';

const EditorFrame = ({children}: {children: ReactNode}) => {
  const {t} = useTranslation();
  return (
    <Screen header={<ModalHeader title={t('readings.note.title')} />}>
      {children}
    </Screen>
  );
};

const EditorFallback = ({query}: {query: QueryState<unknown>}) => (
  <EditorFrame>
    <QueryContent
      query={query}
      skeleton={
        <SkeletonGroup count={3} gap="md" padding="lg">
          <Skeleton height={96} borderRadius={radius.control} />
        </SkeletonGroup>
      }>
      {() => <NotFoundState />}
    </QueryContent>
  </EditorFrame>
);

type EditorProps = {reading: ReadingDetail; note?: Note};

const NoteEditor = ({reading, note}: EditorProps) => {
  const book = useOptimisticBook(reading.viewerBook);
  const {page, pageCount} = getReadingProgress(book);

  return pageCount === null ? (
    <EditorFrame>
      <PageCountPrompt book={book} />
    </EditorFrame>
  ) : (
    <NoteForm
      reading={reading}
      note={note}
      defaultPage={note?.viewerPage.page ?? page}
      pageCount={pageCount}
    />
  );
};

const NoteLoader = ({
  reading,
  noteId,
}: {
  reading: ReadingDetail;
  noteId: string;
}) => {
  const userId = useCurrentUserId();
  const query = useNote(noteId);
  const note = getVisibleData(query);

  return note?.authorId === userId ? (
    <NoteEditor reading={reading} note={note} />
  ) : (
    <EditorFallback query={query} />
  );
};

const NoteEditorScreen = ({route}: ScreenProps<'NoteEditor'>) => {
  const {readingId, noteId} = route.params;
  const query = useReading(readingId);
  const reading = getVisibleData(query);

  if (!reading) {
    return <EditorFallback query={query} />;
  }
  return noteId ? (
    <NoteLoader reading={reading} noteId={noteId} />
  ) : (
    <NoteEditor reading={reading} />
  );
};

export default NoteEditorScreen;

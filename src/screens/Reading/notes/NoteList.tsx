import type {ListRenderItem} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import EmptyState from '../../../components/ui/EmptyState';
import PaginatedList, {
  type PaginatedQuery,
} from '../../../components/ui/PaginatedList';
import {useRefreshReadings} from '../../../hooks/useReadings';
import type {
  Note,
  ReadingDetail,
} from '../../../services/api/generated/types.gen';
import {getReadingProgress} from '../../../utils/readingProgress';
import ApproximatePageHint from '../ApproximatePageHint';
import ReadingCard from '../ReadingCard';
import ReadingSkeleton from '../ReadingSkeleton';
import NoteDistribution from './NoteDistribution';
import NoteRow from './NoteRow';
import PositionMarker from './PositionMarker';
import RedactedNotesCard from './RedactedNotesCard';

const MARKER_ROW = {id: 'position-marker'};

type ListRow = Note | typeof MARKER_ROW;

/** Puts the marker before the first later note, or last once every note has loaded. */
const insertMarker = (notes: Note[], hasNextPage: boolean): ListRow[] => {
  const reachedNotes = notes.filter(note => note.viewerPage.isReached);
  const laterNotes = notes.filter(note => !note.viewerPage.isReached);
  return hasNextPage && laterNotes.length === 0
    ? notes
    : [...reachedNotes, MARKER_ROW, ...laterNotes];
};

const isNote = (row: ListRow): row is Note => row !== MARKER_ROW;

const renderRow: ListRenderItem<ListRow> = ({item}) =>
  isNote(item) ? <NoteRow note={item} /> : <PositionMarker />;

type Props = {reading: ReadingDetail; query: PaginatedQuery<Note>};

const NoteList = ({reading, query}: Props) => {
  const {t} = useTranslation();
  const refreshReadings = useRefreshReadings();
  const {data, hasNextPage} = query;
  const hasMarker =
    data !== undefined &&
    reading.noteCount > 0 &&
    !getReadingProgress(reading.viewerBook).isFinished;
  const notes = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  const rows = useMemo(
    () => (hasMarker ? insertMarker(notes, hasNextPage) : notes),
    [notes, hasMarker, hasNextPage],
  );

  return (
    <PaginatedList
      padded
      gap="md"
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={row => (isNote(row) ? 'note' : 'marker')}
      onRefresh={refreshReadings}
      header={
        <ReadingCard
          reading={reading}
          detail={t('readings.notes.count', {count: reading.noteCount})}
          renderPosition={position => (
            <NoteDistribution
              counts={reading.noteDistribution}
              position={position}
            />
          )}
        />
      }
      footer={
        <>
          {reading.redactedNoteCount > 0 && !hasNextPage && (
            <RedactedNotesCard reading={reading} />
          )}
          <ApproximatePageHint items={notes} />
        </>
      }
      skeleton={<ReadingSkeleton />}
      empty={
        <EmptyState
          icon="notebook-pen"
          title={t('readings.notes.emptyTitle')}
          message={t('readings.notes.emptyMessage')}
        />
      }
    />
  );
};

export default NoteList;

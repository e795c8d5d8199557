import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';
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
import {insertMarker, isNote, type NoteListRow} from './noteRows';
import PositionMarker from './PositionMarker';
import RedactedNotesCard from './RedactedNotesCard';
import {useScrollToNote} from './useScrollToNote';

const renderRow: ListRenderItem<NoteListRow> = ({item}) =>
  isNote(item) ? <NoteRow note={item} /> : <PositionMarker />;

type Props = {
  reading: ReadingDetail;
  query: PaginatedQuery<Note>;
  afterPage?: number;
};

const NoteList = ({reading, query, afterPage}: Props) => {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<NoteListRow>>(null);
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
  useScrollToNote(listRef, query, rows, afterPage);

  return (
    <PaginatedList
      ref={listRef}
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

import type {FlashListRef} from '@shopify/flash-list';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import ListSkeleton from '../../../components/ui/ListSkeleton';
import PaginatedList, {
  type PaginatedQuery,
} from '../../../components/ui/PaginatedList';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useReading, useRefreshReadings} from '../../../hooks/useReadings';
import type {Note, NoteReply} from '../../../services/api/generated/types.gen';
import NoteCard from './NoteCard';
import ReplyRow from './ReplyRow';

type Props = {
  ref: RefObject<FlashListRef<NoteReply> | null>;
  note: Note;
  query: PaginatedQuery<NoteReply>;
};

const NoteThread = ({ref, note, query}: Props) => {
  const {t} = useTranslation();
  const refreshReadings = useRefreshReadings();
  const {data: reading} = useReading(note.readingId);
  const isReadable = note.text !== null && note.state === 'visible';

  return (
    <PaginatedList
      ref={ref}
      gap="sm"
      query={query}
      onRefresh={refreshReadings}
      renderItem={({item}) => <ReplyRow reply={item} reading={reading} />}
      header={
        <Column gap="sm" paddingX="lg">
          <NoteCard note={note} reading={reading} />
          {isReadable && note.replyCount > 0 && (
            <SectionHeader title={t('readings.replies.title')} />
          )}
        </Column>
      }
      skeleton={<ListSkeleton variant="user" count={2} />}
      empty={
        isReadable && (
          <EmptyState
            compact
            icon="message-circle"
            title={t('readings.replies.emptyTitle')}
            message={t('readings.replies.emptyMessage')}
          />
        )
      }
    />
  );
};

export default NoteThread;

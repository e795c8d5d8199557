import type {FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import PostListSkeleton from '../../components/posts/PostListSkeleton';
import Column from '../../components/ui/Column';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryContent from '../../components/ui/QueryContent';
import {getVisibleData} from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import {useNoteReplies} from '../../hooks/useNoteReplies';
import {useNote} from '../../hooks/useNotes';
import type {ScreenProps} from '../../navigation/routes';
import type {NoteReply} from '../../services/api/generated/types.gen';
import NoteThread from './notes/NoteThread';
import ReplyComposer from './notes/ReplyComposer';

const NoteDetailScreen = ({route}: ScreenProps<'NoteDetail'>) => {
  const {t} = useTranslation();
  const {noteId} = route.params;
  const noteQuery = useNote(noteId);
  const repliesQuery = useNoteReplies(noteId);
  const listRef = useRef<FlashListRef<NoteReply>>(null);

  return (
    <Screen
      hasOwnFooter
      header={<ScreenHeader title={t('readings.note.title')} />}>
      <QueryContent
        query={noteQuery}
        skeleton={
          <Column paddingX="lg">
            <PostListSkeleton count={1} />
          </Column>
        }
        notFound={<NotFoundState title={t('readings.note.notFoundTitle')} />}>
        {note => <NoteThread ref={listRef} note={note} query={repliesQuery} />}
      </QueryContent>
      <ReplyComposer
        noteId={noteId}
        note={getVisibleData(noteQuery)}
        onSent={() => listRef.current?.scrollToEnd()}
      />
    </Screen>
  );
};

export default NoteDetailScreen;

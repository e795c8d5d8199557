import {useTranslation} from 'react-i18next';

import BookLabel from '../../../components/books/BookLabel';
import AuthorLink from '../../../components/posts/AuthorLink';
import Card from '../../../components/ui/Card';
import Row from '../../../components/ui/Row';
import Tag from '../../../components/ui/Tag';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDeleteNote} from '../../../hooks/useNotes';
import {useSpoilerReveal} from '../../../hooks/useSpoilerReveal';
import type {
  Note,
  ReadingDetail,
} from '../../../services/api/generated/types.gen';
import {formatViewerPage} from '../../../utils/readingProgress';
import ContentMenu from './ContentMenu';
import NoteText from './NoteText';
import RedactionCard from './RedactionCard';

type Props = {note: Note; reading?: ReadingDetail};

const NoteCard = ({note, reading}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id: noteId, readingId} = note;
  const deletion = useDeleteNote(noteId, navigation.goBack);
  const {setIsRevealed} = useSpoilerReveal(noteId);

  return (
    <Card gap="md">
      <Row>
        <AuthorLink content={note} />
        <ContentMenu
          targetType="note"
          content={note}
          canManage={reading?.canManage}
          deletion={deletion}
          onEdit={() => navigation.navigate('NoteEditor', {readingId, noteId})}
        />
      </Row>
      <Tag
        tone="accent"
        icon="bookmark"
        label={formatViewerPage(note.viewerPage)}
      />
      {note.text === null ? (
        <RedactionCard
          icon="lock"
          title={t('readings.note.redactedTitle')}
          message={t('readings.reveal.opensAtPage')}
          action={{
            label: t('readings.reveal.action'),
            onPress: () => setIsRevealed(true),
          }}
        />
      ) : (
        <NoteText note={note} />
      )}
      {reading && (
        <Card
          variant="inner"
          onPress={() =>
            navigation.navigate('MarginNotes', {readingId}, {pop: true})
          }>
          <BookLabel
            book={reading.viewerBook}
            coverWidth={36}
            details={[reading.club.name]}
          />
        </Card>
      )}
    </Card>
  );
};

export default NoteCard;

import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import {flexStyles} from '../../../components/ui/flexStyles';
import IconLabel from '../../../components/ui/IconLabel';
import Row from '../../../components/ui/Row';
import Avatar from '../../../components/users/Avatar';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSpoilerReveal} from '../../../hooks/useSpoilerReveal';
import type {Note} from '../../../services/api/generated/types.gen';
import {spacing} from '../../../theme/metrics';
import {formatViewerPage} from '../../../utils/readingProgress';
import {getUserName} from '../../../utils/userNames';
import NoteText from './NoteText';

const MAX_LINE_COUNT = 6;

type Props = {note: Note};

/** A note's card, with its page in the margin. */
const NoteRow = ({note}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readingReveal = useSpoilerReveal(note.readingId);
  const noteReveal = useSpoilerReveal(note.id);
  const {author, replyCount} = note;

  const handlePress = () => {
    noteReveal.setIsRevealed(readingReveal.isRevealed);
    navigation.navigate('NoteDetail', {noteId: note.id});
  };

  return (
    <Row align="flex-start">
      <AppText variant="handle" color="accent" style={styles.page}>
        {formatViewerPage(note.viewerPage)}
      </AppText>
      <Card
        gap="sm"
        accessible={note.state === 'visible'}
        onPress={handlePress}
        style={flexStyles.fill}>
        <Row gap="sm">
          <Avatar user={author.isDeleted ? null : author} size={24} />
          <AppText flex variant="nameSmall" numberOfLines={1}>
            {getUserName(author)}
          </AppText>
        </Row>
        <NoteText note={note} numberOfLines={MAX_LINE_COUNT} />
        {note.state === 'visible' && (
          <IconLabel
            icon="message-circle"
            label={
              replyCount > 0
                ? t('readings.replies.count', {count: replyCount})
                : t('readings.replies.action')
            }
          />
        )}
      </Card>
    </Row>
  );
};

const styles = StyleSheet.create({
  page: {
    minWidth: 58,
    flexShrink: 0,
    paddingTop: spacing.lg,
    paddingRight: spacing.xs,
  },
});

export default memo(NoteRow);

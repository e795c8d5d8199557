import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useReading} from '../../hooks/useReadings';
import {useOptimisticBook} from '../../hooks/useShelfActions';
import type {
  ReadingDetail,
  ReadingSummary,
} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {joinNames} from '../../utils/books';
import {formatDate} from '../../utils/dates';
import {
  describeProgress,
  formatViewerPage,
  getReadingProgress,
} from '../../utils/readingProgress';
import {joinDetails} from '../../utils/text';
import BookCover from '../books/BookCover';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import PageUpdateButton from './PageUpdateButton';

const OwnProgress = ({reading}: {reading: ReadingDetail}) => {
  const {t} = useTranslation();
  const book = useOptimisticBook(reading.viewerBook);
  const progress = getReadingProgress(book);
  const checkpoint = reading.nextCheckpoint;

  return (
    <>
      <ProgressBar
        progress={progress.position}
        label={t('posts.feed.readingProgress')}
      />
      <Row wrap justify="space-between">
        <Column style={styles.progressText}>
          <AppText variant="caption" color="textSecondary">
            {describeProgress(progress, t('common.you'))}
          </AppText>
          {checkpoint && (
            <AppText variant="caption" color="textSecondary">
              {t('readings.card.nextCheckpoint', {
                page: formatViewerPage(checkpoint.viewerPage),
                date: formatDate(checkpoint.dueOn, 'shortDayMonth'),
              })}
            </AppText>
          )}
        </Column>
        <PageUpdateButton book={book} />
      </Row>
    </>
  );
};

type Props = {summary: ReadingSummary};

const MemberReadingCard = ({summary: {id: readingId, book}}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: reading} = useReading(readingId);
  const openNotes = () => navigation.navigate('MarginNotes', {readingId});

  return (
    <Card padded={false} accessible={false} onPress={openNotes}>
      <Row gap="md" padding="md">
        <BookCover book={book} width={72} />
        <Column flex gap="xs">
          <AppText variant="captionStrong" color="accent">
            {t('readings.card.label')}
          </AppText>
          <AppText variant="name" numberOfLines={2}>
            {book.title}
          </AppText>
          {reading ? (
            <OwnProgress reading={reading} />
          ) : (
            <AppText variant="secondary" color="textSecondary">
              {joinNames(book.authors)}
            </AppText>
          )}
        </Column>
      </Row>
      <Divider />
      <Row wrap justify="space-evenly" paddingX="md" style={styles.links}>
        <Button
          size="small"
          variant="text"
          icon="notebook-pen"
          label={joinDetails(
            t('readings.notes.title'),
            reading?.noteCount || null,
          )}
          onPress={openNotes}
        />
        <Button
          size="small"
          variant="text"
          icon="calendar-check"
          label={t('readings.card.schedule')}
          onPress={() => navigation.navigate('ReadingSchedule', {readingId})}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  links: {columnGap: spacing.lg},
  progressText: {maxWidth: '100%'},
});

export default MemberReadingCard;

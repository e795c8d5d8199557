import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import BookCover from '../../components/books/BookCover';
import PageUpdateSheet from '../../components/readings/PageUpdateSheet';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import ProgressBar from '../../components/ui/ProgressBar';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import {formatProgress, getReadingProgress} from '../../utils/readingProgress';
import {joinDetails} from '../../utils/text';

const CARD_WIDTH = 228;

type Props = {book: BookSummary; width?: number};

const BookProgressCard = ({book, width = CARD_WIDTH}: Props) => {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const progress = getReadingProgress(book);
  const progressText =
    progress.page > 0 ? formatProgress(progress) : t('posts.feed.noPage');

  return (
    <>
      <Card
        aria-label={joinDetails(book.title, progressText)}
        accessibilityHint={t('readings.progress.update')}
        onPress={sheet.open}
        style={[styles.card, {width}]}>
        <BookCover book={book} width={36} />
        <Column flex gap="xs">
          <AppText variant="nameSmall" numberOfLines={1}>
            {book.title}
          </AppText>
          {progress.pageCount !== null && (
            <ProgressBar
              progress={progress.position}
              label={t('posts.feed.readingProgress')}
            />
          )}
          <AppText variant="caption" color="textSecondary">
            {progressText}
          </AppText>
        </Column>
      </Card>
      <PageUpdateSheet
        book={book}
        visible={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
});

export default BookProgressCard;

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import BookCover from '../../components/books/BookCover';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import ProgressBar from '../../components/ui/ProgressBar';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {BookSummary} from '../../services/api/generated/types.gen';

type Props = {book: BookSummary};

const BookProgressCard = ({book}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const page = book.shelfEntry?.currentPage ?? 0;
  const total = book.pages ?? book.shelfEntry?.pageCount;
  const pageLabel = total
    ? t('posts.feed.pageOfTotal', {page, total})
    : t('shelf.page', {page});

  return (
    <Card
      onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}
      style={styles.card}>
      <BookCover book={book} width={36} />
      <Column flex gap="xs">
        <AppText variant="nameSmall" numberOfLines={1}>
          {book.title}
        </AppText>
        {total ? (
          <ProgressBar
            progress={page / total}
            label={t('posts.feed.readingProgress')}
          />
        ) : null}
        <AppText variant="caption" color="textSecondary">
          {page > 0 ? pageLabel : t('posts.feed.noPage')}
        </AppText>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    width: 228,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: 12,
  },
});

export default BookProgressCard;

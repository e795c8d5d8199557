import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewProps} from 'react-native';

import ShelfButton from '../../../components/books/ShelfButton';
import PostList from '../../../components/posts/PostList';
import Button from '../../../components/ui/Button';
import ChoiceChips from '../../../components/ui/ChoiceChips';
import Column from '../../../components/ui/Column';
import EmptyState from '../../../components/ui/EmptyState';
import Row from '../../../components/ui/Row';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useBookReviews} from '../../../hooks/usePosts';
import {useOptimisticBook} from '../../../hooks/useShelfActions';
import type {ReviewScope} from '../../../services/api/generated/types.gen';
import type {PartialBook} from '../../../utils/shelfChanges';
import BookDescription from './BookDescription';
import BookFacts from './BookFacts';
import BookHeading from './BookHeading';
import BookStatusBanner from './BookStatusBanner';
import FollowedReaders from './FollowedReaders';
import OtherEditions from './OtherEditions';
import ProgressCard from './ProgressCard';
import RatingCard from './RatingCard';
import ReadingClubs from './ReadingClubs';
import ShelfEntryCard from './ShelfEntryCard';

const REVIEW_SCOPES = ['edition', 'work'] as const;

type OverviewProps = {book: PartialBook; onWriteReview: () => void};

const BookOverview = ({book, onWriteReview}: OverviewProps) => {
  const {t} = useTranslation();

  return (
    <Column gap="md">
      <BookHeading book={book} />
      <Column gap="md" paddingX="lg">
        <BookStatusBanner book={book} />
        <Row wrap gap="sm">
          <ShelfButton book={book} variant="labeled" />
          <Button
            grow
            variant="secondary"
            icon="pen-line"
            label={t('books.detail.writeReview')}
            onPress={onWriteReview}
          />
        </Row>
        {book.shelfEntry?.shelf === 'reading' && <ProgressCard book={book} />}
        <RatingCard book={book} />
        <FollowedReaders bookId={book.id} />
        <BookDescription description={book.description} />
        {book.shelfEntry && <ShelfEntryCard book={book} />}
        <BookFacts book={book} />
      </Column>
      <ReadingClubs bookId={book.id} />
      <OtherEditions bookId={book.id} />
    </Column>
  );
};

type Props = Pick<ScrollViewProps, 'onScroll'> & {
  book: PartialBook;
  onRefresh: () => Promise<unknown>;
};

/** The list of reviews, with everything else about the book as its header. */
const BookContent = ({book: cachedBook, onRefresh, onScroll}: Props) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const book = useOptimisticBook(cachedBook);
  const {editionCount = 1} = book;
  const [scope, setScope] = useState<ReviewScope>('edition');
  const reviewsQuery = useBookReviews(book.id, scope);

  const handleWriteReview = () =>
    navigation.navigate('Composer', {kind: 'review', bookId: book.id});

  return (
    <PostList
      query={reviewsQuery}
      onScroll={onScroll}
      onRefresh={() => Promise.all([onRefresh(), reviewsQuery.refetch()])}
      header={
        <Column gap="md">
          <BookOverview book={book} onWriteReview={handleWriteReview} />
          <Column paddingX="lg">
            <SectionHeader title={t('books.reviews.title')} />
            {editionCount > 1 && (
              <ChoiceChips
                accessibilityLabel={t('books.reviews.title')}
                options={REVIEW_SCOPES.map(value => ({
                  value,
                  label: t(`books.reviews.${value}`),
                }))}
                value={scope}
                onChange={setScope}
              />
            )}
          </Column>
        </Column>
      }
      empty={
        <EmptyState
          compact
          icon="pen-line"
          title={t('books.reviews.emptyTitle')}
          message={t('books.reviews.emptyMessage')}
          action={{
            label: t('books.reviews.writeFirst'),
            onPress: handleWriteReview,
          }}
        />
      }
    />
  );
};

export default BookContent;

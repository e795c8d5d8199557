import BookCover from '../../components/books/BookCover';
import Row from '../../components/ui/Row';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import Touchable from '../../components/ui/Touchable';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useShelfEntries} from '../../hooks/useShelf';
import {layout, spacing} from '../../theme/metrics';

const COVER_COUNT = 5;
const CARD_INSET = layout.gutter + layout.cardPadding + 1;

type Props = {userId: string};

const RecentCovers = ({userId}: Props) => {
  const navigation = useAppNavigation();
  const {data, isLoading} = useShelfEntries(userId, {});
  const entries = data?.pages[0]?.items.slice(0, COVER_COUNT) ?? [];
  const rowWidth = useContentWidth() - 2 * CARD_INSET;
  const width = (rowWidth - (COVER_COUNT - 1) * spacing.sm) / COVER_COUNT;

  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={width * 1.5} />
      </SkeletonGroup>
    );
  }

  return (
    <Row gap="sm">
      {entries.map(({book}) => (
        <Touchable
          key={book.id}
          aria-label={book.title}
          onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}>
          <BookCover book={book} width={width} />
        </Touchable>
      ))}
    </Row>
  );
};

export default RecentCovers;

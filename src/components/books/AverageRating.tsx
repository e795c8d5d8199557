import {useOptimisticBook} from '../../hooks/useShelfActions';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {getAverageRating} from '../../utils/books';
import {formatAverage, formatCompactCount} from '../../utils/numbers';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import StarRating from './StarRating';

type Props = {book: BookSummary};

/** Stars with "4.4 (212)", or nothing for an unrated book. */
const AverageRating = ({book: cachedBook}: Props) => {
  const book = useOptimisticBook(cachedBook);
  const average = getAverageRating(book);

  return average === null ? null : (
    <Row gap="xs">
      <StarRating rating={average} size={13} />
      <AppText variant="caption" color="textSecondary">
        {`${formatAverage(average)} (${formatCompactCount(book.ratingCount)})`}
      </AppText>
    </Row>
  );
};

export default AverageRating;

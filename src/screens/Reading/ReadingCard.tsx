import type {ReactNode} from 'react';

import BookLabel from '../../components/books/BookLabel';
import ProgressRow from '../../components/readings/ProgressRow';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Touchable from '../../components/ui/Touchable';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useOptimisticBook} from '../../hooks/useShelfActions';
import type {ReadingDetail} from '../../services/api/generated/types.gen';
import {getReadingProgress} from '../../utils/readingProgress';
import {joinDetails} from '../../utils/text';

type Props = {
  reading: ReadingDetail;
  detail?: string;
  /** Draws the user's position, from 0 to 1. */
  renderPosition: (position: number) => ReactNode;
};

/** The user's edition and page, above a reading's notes or schedule. */
const ReadingCard = ({reading, detail, renderPosition}: Props) => {
  const navigation = useAppNavigation();
  const book = useOptimisticBook(reading.viewerBook);

  return (
    <Column paddingX="lg">
      <Card gap="sm">
        <Touchable
          onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}>
          <BookLabel
            book={book}
            coverWidth={44}
            details={[joinDetails(reading.club.name, detail)]}
          />
        </Touchable>
        <Column gap="xs">
          {renderPosition(getReadingProgress(book).position)}
          <ProgressRow book={book} />
        </Column>
      </Card>
    </Column>
  );
};

export default ReadingCard;

import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {BookSummary} from '../../services/api/generated/types.gen';
import {spacing} from '../../theme/metrics';
import Card from '../ui/Card';
import Touchable from '../ui/Touchable';
import BookLabel from './BookLabel';
import ShelfButton from './ShelfButton';
import StarRating from './StarRating';

/** The book whose screen is open. Its own reviews show their stars without repeating it. */
export const OpenBookIdContext = createContext<string | null>(null);

type Props = {
  book: BookSummary;
  /** The rating of the review that links the book. */
  rating?: number | null;
  /** Replaces the shelf button. */
  trailing?: ReactNode;
};

/** A linked book inside a post, message or event. */
const BookCard = ({
  book,
  rating,
  trailing = <ShelfButton book={book} variant="plain" />,
}: Props) => {
  const navigation = useAppNavigation();
  const openBookId = useContext(OpenBookIdContext);

  if (book.id === openBookId) {
    return rating ? <StarRating rating={rating} size={18} /> : null;
  }

  return (
    <Card variant="inner" padded={false} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}
        style={styles.link}>
        <BookLabel book={book} coverWidth={48}>
          {rating ? <StarRating rating={rating} /> : null}
        </BookLabel>
      </Touchable>
      {trailing}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm},
  link: {flex: 1, padding: 10},
});

export default BookCard;

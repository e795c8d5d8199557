import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {joinNames} from '../../utils/books';
import type {PartialBook} from '../../utils/shelfChanges';
import {joinDetails} from '../../utils/text';
import {flexStyles} from '../ui/flexStyles';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Touchable from '../ui/Touchable';
import AverageRating from './AverageRating';
import BookLabel from './BookLabel';
import ShelfButton from './ShelfButton';

export type BookRowProps = {
  book: PartialBook;
  /** Replaces the lines of authors and year, and of translators or publisher. */
  details?: (string | null)[];
  /** Replaces the average rating. */
  footer?: ReactNode;
  /** Replaces the shelf button. */
  trailing?: ReactNode;
  /** Replaces opening the book. */
  onPress?: () => void;
};

/** A list row with its own gutters. */
const BookRow = ({
  book,
  details,
  footer = <AverageRating book={book} />,
  trailing = <ShelfButton book={book} />,
  onPress,
}: BookRowProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {editionCount = 1} = book;
  const defaultDetails = [
    joinDetails(joinNames(book.authors), book.year),
    book.translators.length > 0
      ? t('books.translatedBy', {names: joinNames(book.translators)})
      : book.publisher,
  ];

  const handlePress = () =>
    onPress ? onPress() : navigation.navigate('BookDetail', {bookId: book.id});

  return (
    <Row gap="sm" paddingX="lg" paddingY="sm">
      <Touchable onPress={handlePress} style={flexStyles.fill}>
        <BookLabel
          book={book}
          coverWidth={54}
          details={details ?? defaultDetails}>
          <Row wrap gap="sm">
            {footer}
            {editionCount > 1 && (
              <Tag
                tone="accent"
                label={t('books.editionCount', {count: editionCount})}
              />
            )}
            {book.status === 'pending' && (
              <Tag tone="warning" label={t('books.pending')} />
            )}
          </Row>
        </BookLabel>
      </Touchable>
      {trailing}
    </Row>
  );
};

export default memo(BookRow);

import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {joinNames} from '../../utils/books';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import BookCover, {type CoverBook} from './BookCover';

type Props = PropsWithChildren<{
  book: CoverBook;
  coverWidth: number;
  /** The lines under the title; empty ones are skipped. */
  details?: (string | null)[];
}>;

/** A cover beside its title. The children follow the details. */
const BookLabel = ({
  book,
  coverWidth,
  details = [joinNames(book.authors)],
  children,
}: Props) => (
  <Row gap="md">
    <BookCover book={book} width={coverWidth} />
    <View style={styles.text}>
      <AppText variant="name" numberOfLines={2}>
        {book.title}
      </AppText>
      {details.filter(Boolean).map((detail, index) => (
        <AppText
          key={index}
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle">
          {detail}
        </AppText>
      ))}
      {children}
    </View>
  </Row>
);

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
});

export default BookLabel;

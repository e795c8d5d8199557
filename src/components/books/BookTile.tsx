import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {useAppNavigation} from '../../hooks/useAppNavigation';
import {spacing} from '../../theme/metrics';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import BookCover, {type CoverBook} from './BookCover';

type Props = PropsWithChildren<{
  book: CoverBook;
  width?: number;
  caption?: string;
  onLongPress?: () => void;
}>;

/** A cover above its title, for strips and grids. It opens the book. */
const BookTile = ({
  book,
  width = 108,
  caption,
  onLongPress,
  children,
}: Props) => {
  const navigation = useAppNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('BookDetail', {bookId: book.id})}
      onLongPress={onLongPress}
      style={[styles.tile, {width}]}>
      <BookCover book={book} width={width} />
      <AppText variant="nameSmall" numberOfLines={1} style={styles.title}>
        {book.title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {gap: 2},
  title: {marginTop: spacing.xs},
});

export default BookTile;

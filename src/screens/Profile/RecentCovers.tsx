import {StyleSheet, View} from 'react-native';

import BookCover from '../../components/books/BookCover';
import {COVER_HEIGHT_RATIO} from '../../components/books/coverLayout';
import Row from '../../components/ui/Row';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonGroup from '../../components/ui/SkeletonGroup';
import Touchable from '../../components/ui/Touchable';
import {useAppTheme} from '../../context/ThemeContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useShelfEntries} from '../../hooks/useShelf';
import {layout, spacing} from '../../theme/metrics';
import {createRange} from '../../utils/numbers';

const COVER_COUNT = 5;
const CARD_INSET = layout.gutter + layout.cardPadding + 1;

type Props = {userId: string};

/** Empty slots complete the row, so that no cover seems to belong to the count above it. */
const RecentCovers = ({userId}: Props) => {
  const {colors} = useAppTheme();
  const navigation = useAppNavigation();
  const {data, isLoading} = useShelfEntries(userId, {});
  const entries = data?.pages[0]?.items.slice(0, COVER_COUNT) ?? [];
  const rowWidth = useContentWidth() - 2 * CARD_INSET;
  const width = (rowWidth - (COVER_COUNT - 1) * spacing.sm) / COVER_COUNT;
  const height = width * COVER_HEIGHT_RATIO;

  if (!data) {
    return (
      isLoading && (
        <SkeletonGroup>
          <Skeleton height={height} />
        </SkeletonGroup>
      )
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
      {createRange(COVER_COUNT - entries.length).map(index => (
        <View
          key={index}
          style={[
            styles.emptySlot,
            {width, height, borderColor: colors.border},
          ]}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  emptySlot: {borderWidth: 1, borderStyle: 'dashed', borderRadius: 3},
});

export default RecentCovers;

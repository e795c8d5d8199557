import {StyleSheet, View} from 'react-native';

import ScrollRow from '../../components/ui/ScrollRow';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useShelfEntries} from '../../hooks/useShelf';
import {spacing} from '../../theme/metrics';
import BookProgressCard from './BookProgressCard';

/** Shortcuts to the books that the user is reading. */
const FeedStrip = () => {
  const entries =
    useShelfEntries(useCurrentUser().id, {shelf: 'reading'}).data?.pages[0]
      ?.items ?? [];

  return entries.length > 0 ? (
    <View style={styles.strip}>
      <ScrollRow paddingY="md">
        {entries.map(({book}) => (
          <BookProgressCard key={book.id} book={book} />
        ))}
      </ScrollRow>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  // The first post has a gap of its own above it.
  strip: {marginBottom: -spacing.sm},
});

export default FeedStrip;

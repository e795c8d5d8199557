import {StyleSheet, View} from 'react-native';

import NextEventCard from '../../components/events/NextEventCard';
import ScrollRow from '../../components/ui/ScrollRow';
import {useColumnWidth} from '../../hooks/useContentWidth';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNextEvent} from '../../hooks/useEvents';
import {useShelfEntries} from '../../hooks/useShelf';
import {spacing} from '../../theme/metrics';
import BookProgressCard from './BookProgressCard';

/** The books in progress, with the next event second so that it shows without scrolling. */
const FeedStrip = () => {
  const {data: event} = useNextEvent();
  const {data: shelf} = useShelfEntries(useCurrentUser().id, {
    shelf: 'reading',
  });
  const [firstEntry, ...otherEntries] = shelf?.pages[0]?.items ?? [];
  const hasOneCard = !event && otherEntries.length === 0;
  const fullWidth = useColumnWidth(1);

  return firstEntry || event ? (
    <View style={styles.strip}>
      <ScrollRow paddingY="md">
        {firstEntry && (
          <BookProgressCard
            key={firstEntry.book.id}
            book={firstEntry.book}
            width={hasOneCard ? fullWidth : undefined}
          />
        )}
        {event && <NextEventCard event={event} />}
        {otherEntries.map(({book}) => (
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

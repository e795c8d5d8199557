import {StyleSheet, View} from 'react-native';

import PendingPostCard from '../../components/posts/PendingPostCard';
import {useOutboxPosts} from '../../hooks/useOutbox';
import {spacing} from '../../theme/metrics';

const PendingPosts = () => {
  const newestFirst = [...useOutboxPosts()].reverse();

  return newestFirst.map(item => (
    <View key={item.id} style={styles.row}>
      <PendingPostCard item={item} />
    </View>
  ));
};

const styles = StyleSheet.create({
  row: {paddingTop: spacing.sm},
});

export default PendingPosts;

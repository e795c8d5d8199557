import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';

import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {layout, spacing} from '../../theme/metrics';
import {flexStyles} from './flexStyles';

type Props = ScrollViewProps & {
  /** Adds the gutters and a gap between the children. */
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
};

/** The scrolling body of a screen that is not a list. */
const ScrollContent = ({
  padded = true,
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: Props) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = usePullToRefresh(onRefresh);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      refreshControl={refreshControl}
      style={flexStyles.fill}
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        padded && styles.padded,
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.xl},
  padded: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: layout.gutter,
  },
});

export default ScrollContent;

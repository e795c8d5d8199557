import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {layout, spacing, type SpacingToken} from '../../theme/metrics';

type Props = PropsWithChildren<{gap?: SpacingToken; paddingY?: SpacingToken}>;

/** A short horizontal strip of chips, covers or cards that starts at the gutter. */
const ScrollRow = ({gap = 'sm', paddingY = 'sm', children}: Props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scrollView}
    contentContainerStyle={[
      styles.content,
      {gap: spacing[gap], paddingVertical: spacing[paddingY]},
    ]}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  content: {paddingHorizontal: layout.gutter},
});

export default ScrollRow;

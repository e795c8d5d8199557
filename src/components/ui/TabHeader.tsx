import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {layout, spacing} from '../../theme/metrics';
import AppText from './AppText';
import Toolbar from './Toolbar';

type Props = PropsWithChildren<{title: string}>;

/** The header of a tab's first screen. Its children are the buttons at the right. */
const TabHeader = ({title, children}: Props) => (
  <Toolbar gap="xs" style={styles.header}>
    <AppText
      flex
      adjustsFontSizeToFit
      role="heading"
      variant="tabTitle"
      numberOfLines={1}
      style={styles.title}>
      {title}
    </AppText>
    {children}
  </Toolbar>
);

const styles = StyleSheet.create({
  header: {
    height: layout.headerHeight,
    paddingLeft: layout.gutter,
    paddingRight: spacing.md,
  },
  // Android scales a line height past maxFontSizeMultiplier. Once it exceeds the
  // header's height, adjustsFontSizeToFit shrinks the title to 4 points.
  title: {lineHeight: undefined},
});

export default TabHeader;

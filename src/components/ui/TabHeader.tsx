import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import {layout, spacing} from '../../theme/metrics';
import {BAR_MAX_FONT_SCALE} from '../../theme/typography';
import AppText from './AppText';
import Row from './Row';

type Props = PropsWithChildren<{title: string}>;

/** The header of a tab's first screen. Its children are the buttons at the right. */
const TabHeader = ({title, children}: Props) => (
  <Row gap="xs" style={styles.header}>
    <AppText
      flex
      role="heading"
      variant="tabTitle"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
      {title}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  header: {
    height: layout.headerHeight,
    paddingLeft: layout.gutter,
    paddingRight: spacing.md,
  },
});

export default TabHeader;

import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {layout} from '../../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import Toolbar from './Toolbar';

type Props = {title?: string; leading: ReactNode; trailing?: ReactNode};

/** A bar whose title is centered on the screen, between controls of any width. */
const HeaderBar = ({title, leading, trailing}: Props) => {
  const [leadingWidth, setLeadingWidth] = useState<number>(layout.touchTarget);
  const [trailingWidth, setTrailingWidth] = useState<number>(
    layout.touchTarget,
  );

  return (
    <Toolbar paddingX="xs" style={styles.bar}>
      <Row
        style={styles.side}
        onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}>
        {leading}
      </Row>
      <Row flex justify="center" paddingX="sm">
        <Column
          style={[
            styles.spacer,
            {width: Math.max(trailingWidth - leadingWidth, 0)},
          ]}
        />
        {title ? (
          <AppText role="heading" variant="headerTitle" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        <Column
          style={[
            styles.spacer,
            {width: Math.max(leadingWidth - trailingWidth, 0)},
          ]}
        />
      </Row>
      <Row
        justify="flex-end"
        style={styles.side}
        onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}>
        {trailing}
      </Row>
    </Toolbar>
  );
};

const styles = StyleSheet.create({
  bar: {minHeight: layout.headerHeight},
  side: {minWidth: layout.touchTarget},
  // A long title takes the spacer's width before it is truncated.
  spacer: {flexShrink: 100_000},
});

export default HeaderBar;

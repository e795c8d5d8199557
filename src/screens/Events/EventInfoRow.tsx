import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';

import AppText from '../../components/ui/AppText';
import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import type {IconName} from '../../components/ui/icons';
import IconTile from '../../components/ui/IconTile';
import Row from '../../components/ui/Row';
import {layout} from '../../theme/metrics';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  showChevron?: boolean;
}>;

/** `children` is the text below the title. */
const EventInfoRow = ({icon, title, showChevron, children}: Props) => (
  <Row gap="md" style={styles.row}>
    <IconTile icon={icon} />
    <Column flex>
      <AppText variant="bodyStrong">{title}</AppText>
      {children ? (
        <AppText variant="secondary" color="textSecondary">
          {children}
        </AppText>
      ) : null}
    </Column>
    {showChevron && <Icon name="chevron-right" color="textSecondary" />}
  </Row>
);

const styles = StyleSheet.create({
  row: {minHeight: layout.touchTarget},
});

export default EventInfoRow;

import {StyleSheet} from 'react-native';

import {layout} from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';
import type {Action} from './types';

type Props = {
  title: string;
  action?: Action;
  /** Adds the screen's gutters. */
  padded?: boolean;
};

const SectionHeader = ({title, action, padded}: Props) => (
  <Row gap="md" paddingX={padded ? 'lg' : undefined} style={styles.header}>
    <AppText flex role="heading" variant="sectionTitle">
      {title}
    </AppText>
    {action && (
      <Button {...action} variant="text" size="small" style={styles.action} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  header: {minHeight: layout.touchTarget},
  action: {maxWidth: '45%', alignItems: 'flex-end'},
});

export default SectionHeader;

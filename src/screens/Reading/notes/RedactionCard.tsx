import {StyleSheet} from 'react-native';

import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import type {IconName} from '../../../components/ui/icons';
import Row from '../../../components/ui/Row';
import type {Action} from '../../../components/ui/types';
import {spacing} from '../../../theme/metrics';

type Props = {icon: IconName; title: string; message: string; action: Action};

const RedactionCard = ({icon, title, message, action}: Props) => (
  <Card variant="dashed" gap="xs" style={styles.card}>
    <Icon name={icon} color="textSecondary" />
    <AppText variant="name" align="center">
      {title}
    </AppText>
    <AppText variant="secondary" color="textSecondary" align="center">
      {message}
    </AppText>
    <Row>
      <Button size="small" variant="text" {...action} />
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});

export default RedactionCard;

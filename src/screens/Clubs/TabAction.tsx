import {StyleSheet} from 'react-native';

import Button from '../../components/ui/Button';
import type {IconName} from '../../components/ui/icons';
import type {Action} from '../../components/ui/types';
import {layout, spacing} from '../../theme/metrics';

type Props = Action & {icon: IconName};

/** The button between a club's tab strip and that tab's list. */
const TabAction = (props: Props) => (
  <Button {...props} variant="secondary" style={styles.button} />
);

const styles = StyleSheet.create({
  button: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: layout.gutter,
  },
});

export default TabAction;

import {StyleSheet} from 'react-native';

import type {ColorToken} from '../../theme/colors';
import {layout} from '../../theme/metrics';
import {formatCompactCount} from '../../utils/numbers';
import AppText from '../ui/AppText';
import Touchable, {type TouchableProps} from '../ui/Touchable';

type Props = TouchableProps & {count: number; color?: ColorToken};

/** An icon, given as the child, and a count in a slot that does not resize with it. */
const CountButton = ({
  count,
  color = 'textSecondary',
  children,
  ...touchableProps
}: Props) => (
  <Touchable {...touchableProps} style={styles.button}>
    {children}
    <AppText variant="secondary" color={color}>
      {formatCompactCount(count)}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});

export default CountButton;

import {useState, type PropsWithChildren} from 'react';
import {
  Animated,
  PanResponder,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useLatestRef} from '../../hooks/useLatestRef';
import {durationsMs} from '../../theme/metrics';
import {clampNumber} from '../../utils/numbers';
import Icon from '../ui/Icon';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;

type Props = PropsWithChildren<{
  enabled: boolean;
  onReply: () => void;
  style: StyleProp<ViewStyle>;
}>;

/** Dragging the row to the right starts a reply. */
const SwipeToReply = ({enabled, onReply, style, children}: Props) => {
  const latest = useLatestRef({enabled, onReply});
  const [translateX] = useState(() => new Animated.Value(0));

  const [{panHandlers}] = useState(() => {
    const resetPosition = () =>
      Animated.timing(translateX, {
        toValue: 0,
        duration: durationsMs.fast,
        useNativeDriver: true,
      }).start();

    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, {dx, dy}) =>
        latest.current.enabled &&
        dx > Math.max(ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderMove: (_event, {dx}) =>
        translateX.setValue(clampNumber(dx, 0, REPLY_DISTANCE)),
      onPanResponderRelease: (_event, {dx}) => {
        resetPosition();
        if (dx >= REPLY_DISTANCE) {
          latest.current.onReply();
        }
      },
      onPanResponderTerminate: resetPosition,
    });
  });

  return (
    <Animated.View
      {...panHandlers}
      style={[style, {transform: [{translateX}]}]}>
      <View style={styles.icon}>
        <Icon name="reply" color="textSecondary" />
      </View>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -32,
    justifyContent: 'center',
  },
});

export default SwipeToReply;

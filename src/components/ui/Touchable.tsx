import {useState, type ReactNode} from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {durationsMs, opacity} from '../../theme/metrics';

// A touch that turns into a scroll within this time does not dim the row under it.
const PRESS_DELAY_MS = 60;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/**
 * A button that dims while pressed. One that contains other controls needs
 * `accessible={false}`, or screen readers cannot reach them.
 */
const Touchable = ({
  accessible = true,
  style,
  ...pressableProps
}: TouchableProps) => {
  const [animatedOpacity] = useState(() => new Animated.Value(1));

  const animateOpacity = (toValue: number, duration: number) =>
    Animated.timing(animatedOpacity, {
      toValue,
      duration,
      useNativeDriver: true,
    }).start();

  return (
    <AnimatedPressable
      accessible={accessible}
      role={
        accessible && !pressableProps.accessibilityRole ? 'button' : undefined
      }
      unstable_pressDelay={PRESS_DELAY_MS}
      {...pressableProps}
      onPressIn={() => animateOpacity(opacity.pressed, durationsMs.fast / 2)}
      onPressOut={() => animateOpacity(1, durationsMs.fast)}
      style={[style, {opacity: animatedOpacity}]}
    />
  );
};

export default Touchable;

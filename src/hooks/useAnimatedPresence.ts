import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {useReducedMotion} from '../context/ReducedMotionContext';
import {durationsMs} from '../theme/metrics';

type AnimatedPresence = {
  /** Moves to 1 while visible and back to 0, on the native driver. */
  progress: Animated.Value;
  /** Stays true until the exit animation has finished. */
  isPresent: boolean;
};

export const useAnimatedPresence = (isVisible: boolean): AnimatedPresence => {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isPresent, setIsPresent] = useState(isVisible);

  if (isVisible && !isPresent) {
    setIsPresent(true);
  }

  useEffect(() => {
    if (!isPresent) {
      return;
    }
    const duration = isVisible ? durationsMs.slow : durationsMs.normal;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({finished}) => {
      if (finished && !isVisible) {
        setIsPresent(false);
      }
    });
    return () => animation.stop();
  }, [isMotionReduced, isPresent, isVisible, progress]);

  return {progress, isPresent};
};

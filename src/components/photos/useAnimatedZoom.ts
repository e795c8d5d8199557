import {useRef, useState} from 'react';
import {Animated} from 'react-native';

import {useReducedMotion} from '../../context/ReducedMotionContext';
import {durationsMs} from '../../theme/metrics';
import {IDENTITY_TRANSFORM, type ZoomTransform} from './zoomTransform';

const TRANSFORM_FIELDS = ['scale', 'x', 'y'] as const;

/** A transform that gestures change without rendering. */
export const useAnimatedZoom = () => {
  const isMotionReduced = useReducedMotion();
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));

  const setTransform = (transform: ZoomTransform) => {
    transformRef.current = transform;
    TRANSFORM_FIELDS.forEach(field => values[field].setValue(transform[field]));
  };

  const animateTransform = (transform: ZoomTransform) => {
    transformRef.current = transform;
    for (const field of TRANSFORM_FIELDS) {
      Animated.timing(values[field], {
        toValue: transform[field],
        duration: isMotionReduced ? 0 : durationsMs.normal,
        useNativeDriver: true,
      }).start();
    }
  };

  return {
    getTransform: () => transformRef.current,
    setTransform,
    animateTransform,
    style: {
      transform: [
        {translateX: values.x},
        {translateY: values.y},
        {scale: values.scale},
      ],
    },
  };
};

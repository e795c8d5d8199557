import {Fragment, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing} from 'react-native';

import {useReducedMotion} from '../../context/ReducedMotionContext';
import {createRange} from '../../utils/numbers';
import Column, {type ColumnProps} from './Column';

const PULSE_PERIOD_MS = 1400;

type Props = ColumnProps & {
  /** How many times the children are repeated. */
  count?: number;
};

/** A pulsing column of Skeleton shapes that is announced as one loading indicator. */
const SkeletonGroup = ({count = 1, children, ...columnProps}: Props) => {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.65, 1],
  });

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_PERIOD_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={{opacity}}>
      <Column {...columnProps}>
        {createRange(count).map(index => (
          <Fragment key={index}>{children}</Fragment>
        ))}
      </Column>
    </Animated.View>
  );
};

export default SkeletonGroup;

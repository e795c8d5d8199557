import {useEffect, useState} from 'react';
import {
  Animated,
  PanResponder,
  type GestureResponderHandlers,
} from 'react-native';

import {durationsMs} from '../theme/metrics';
import {useLatestRef} from './useLatestRef';

const DRAG_START_DISTANCE = 4;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

type DragToClose = {
  dragOffset: Animated.Value;
  panHandlers: GestureResponderHandlers;
};

/** Follows a downward drag, and calls `onClose` when it is long or fast enough. */
export const useDragToClose = (
  isOpen: boolean,
  onClose: () => void,
): DragToClose => {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const onCloseRef = useLatestRef(onClose);

  const [{panHandlers}] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponder: (_, {dy}) => dy > DRAG_START_DISTANCE,
      onPanResponderGrant: () => setIsDragging(true),
      onPanResponderMove: (_, {dy}) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderTerminate: () => setIsDragging(false),
      onPanResponderRelease: (_, {dy, vy}) => {
        setIsDragging(false);
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
          onCloseRef.current();
        }
      },
    }),
  );

  useEffect(() => {
    if (isOpen && !isDragging) {
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: durationsMs.fast,
        useNativeDriver: true,
      }).start();
    }
  }, [dragOffset, isDragging, isOpen]);

  return {dragOffset, panHandlers};
};

import {useCallback, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {clampNumber} from '../utils/numbers';

// Exceeds the header's height, so that the shift caused by collapsing it is
// not taken for a change of direction.
const MIN_SCROLL_DISTANCE = 64;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

type HeaderCollapse = {
  isCollapsed: boolean;
  onScroll: (event: ScrollEvent) => void;
};

/** Collapses on scrolling down, and expands on scrolling up or at the top. */
export const useCollapseOnScroll = (): HeaderCollapse => {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const previousOffset = useRef(0);

  const onScroll = useCallback(({nativeEvent}: ScrollEvent) => {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const maxOffset = Math.max(
      contentSize.height - layoutMeasurement.height,
      0,
    );
    const offset = clampNumber(contentOffset.y, 0, maxOffset);
    const distance = offset - previousOffset.current;
    if (offset === 0 || Math.abs(distance) >= MIN_SCROLL_DISTANCE) {
      previousOffset.current = offset;
      setIsCollapsed(distance > 0);
    }
  }, []);

  return {isCollapsed, onScroll};
};

/** Collapses while the content is scrolled further than `threshold` points. */
export const useCollapseAtOffset = (threshold: number): HeaderCollapse => {
  const [isCollapsed, setIsCollapsed] = useState(false);

  const onScroll = useCallback(
    ({nativeEvent}: ScrollEvent) =>
      setIsCollapsed(nativeEvent.contentOffset.y > threshold),
    [threshold],
  );

  return {isCollapsed, onScroll};
};

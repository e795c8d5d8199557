import {useRef} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

const MIN_VISIBLE_CONTENT_HEIGHT = 240;

/** Tracks the offset at which the next tab's list opens. */
export const useTabScrollOffset = () => {
  const {height: windowHeight} = useWindowDimensions();
  const currentOffset = useRef(0);
  const headerHeight = useRef(0);

  return {
    onScroll: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
      currentOffset.current = nativeEvent.contentOffset.y;
    },
    onHeaderLayout: ({nativeEvent}: LayoutChangeEvent) => {
      headerHeight.current = nativeEvent.layout.height;
    },
    /** The current offset, or a larger one if the header would leave no room for the tab. */
    getOffset: () =>
      Math.max(
        currentOffset.current,
        headerHeight.current + MIN_VISIBLE_CONTENT_HEIGHT - windowHeight,
      ),
  };
};

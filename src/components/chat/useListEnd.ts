import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/** Within this fraction of its height from the end, the list follows new messages. */
export const END_THRESHOLD = 0.2;

/** Tracks whether the list shows its end, and keeps it there when the keyboard opens. */
export const useListEnd = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
) => {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const previousHeight = useRef(0);

  const scrollToEnd = useCallback(() => {
    listRef.current?.scrollToEnd({animated: false});
  }, [listRef]);

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    const {contentOffset, contentSize, layoutMeasurement} = event.nativeEvent;
    const endDistance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(endDistance <= layoutMeasurement.height * END_THRESHOLD);
  };

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (isAtEnd && layout.height < previousHeight.current) {
      scrollToEnd();
    }
    previousHeight.current = layout.height;
  };

  return {isAtEnd, scrollToEnd, handleScroll, handleLayout};
};

import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {ItemListProps} from '../../components/ui/ItemList';
import {spacing} from '../../theme/metrics';

type ScrollProps<Item> = Pick<
  ItemListProps<Item>,
  'ref' | 'contentContainerStyle' | 'onContentSizeChange'
>;

/** Returns the props that open a list at the offset that `getOffset` has when it mounts. */
export const useInitialScrollOffset = <Item>(
  getOffset: () => number,
): ScrollProps<Item> => {
  const [offset] = useState(getOffset);
  const {height} = useWindowDimensions();
  const ref = useRef<FlashListRef<Item>>(null);
  const hasScrolled = useRef(false);

  const handleContentSizeChange = () => {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      ref.current?.scrollToOffset({offset, animated: false});
    }
  };

  if (offset <= 0) {
    return {};
  }
  return {
    ref,
    // Without a minimum height, a short or loading list could not reach `offset`.
    contentContainerStyle: {
      minHeight: offset + height,
      paddingBottom: spacing.xl,
    },
    onContentSizeChange: handleContentSizeChange,
  };
};

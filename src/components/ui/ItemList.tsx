import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useCallback, useRef, type ReactNode, type RefObject} from 'react';
import {Keyboard, StyleSheet, View, type ViewStyle} from 'react-native';

import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {layout, spacing, type SpacingToken} from '../../theme/metrics';

// FlashList's default keeps the first visible row in place, which hides a new first row.
const UNANCHORED_POSITION = {disabled: true};

/** Padding that leaves equal item widths in FlashList's equally wide cells. */
const getCellStyle = (
  index: number,
  columnCount: number,
  gap: number,
  gutter: number,
): ViewStyle => {
  const columnIndex = index % columnCount;
  const paddingStep = (gap - 2 * gutter) / columnCount;
  return {
    paddingTop: gap,
    paddingLeft: gutter + columnIndex * paddingStep,
    paddingRight: gutter + (columnCount - 1 - columnIndex) * paddingStep,
  };
};

const getDefaultKey = (item: unknown, index: number): string =>
  String(
    typeof item === 'object' && item !== null && 'id' in item ? item.id : index,
  );

export type ItemListProps<Item> = Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'onRefresh'
> & {
  ref?: RefObject<FlashListRef<Item> | null>;
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  /** The space above each row and between columns. */
  gap?: SpacingToken;
  /** Adds the screen's gutters to the rows, but not to the header or footer. */
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
};

/** A screen's recycling list or grid of items that are already loaded. */
const ItemList = <Item,>({
  ref,
  items,
  renderItem,
  header,
  footer,
  empty,
  gap,
  padded,
  numColumns = 1,
  onRefresh,
  ...listProps
}: ItemListProps<Item>) => {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const refreshControl = usePullToRefresh(onRefresh);
  useScrollToTop(listRef);

  const renderCell = useCallback<ListRenderItem<Item>>(
    info => (
      <View
        style={getCellStyle(
          info.index,
          numColumns,
          gap ? spacing[gap] : 0,
          padded ? layout.gutter : 0,
        )}>
        {renderItem(info)}
      </View>
    ),
    [gap, numColumns, padded, renderItem],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCell}
      keyExtractor={getDefaultKey}
      numColumns={numColumns}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<>{empty}</>}
      ListEmptyComponentStyle={styles.empty}
      ListFooterComponent={<>{footer}</>}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: spacing.xl},
  empty: {flexGrow: 1},
});

export default ItemList;

import {useWindowDimensions} from 'react-native';

import {layout, spacing, type SpacingToken} from '../theme/metrics';

/** The width that Screen gives to its content. */
export const useContentWidth = (): number => {
  const {width} = useWindowDimensions();
  return width >= layout.wideBreakpoint ? layout.contentMaxWidth : width;
};

/** The width of one of `columnCount` columns between the screen's gutters. */
export const useColumnWidth = (
  columnCount: number,
  gap: SpacingToken = 'md',
): number => {
  const availableWidth =
    useContentWidth() - 2 * layout.gutter - (columnCount - 1) * spacing[gap];
  return Math.floor(availableWidth / columnCount);
};

import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type SpacingToken} from '../../theme/metrics';
import {flexStyles} from './flexStyles';

export type ColumnProps = ViewProps & {
  gap?: SpacingToken;
  padding?: SpacingToken;
  paddingX?: SpacingToken;
  paddingY?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  flex?: boolean;
};

const Column = ({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps) => (
  <View
    {...viewProps}
    style={[
      flex && flexStyles.fill,
      {
        gap: gap && spacing[gap],
        paddingHorizontal: paddingX && spacing[paddingX],
        paddingVertical: paddingY && spacing[paddingY],
        alignItems: align,
        justifyContent: justify,
      },
      style,
    ]}
  />
);

export default Column;

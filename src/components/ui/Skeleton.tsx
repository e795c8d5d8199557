import {View, type DimensionValue} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {radius} from '../../theme/metrics';

type Props = {width?: DimensionValue; height?: number; borderRadius?: number};

/** One placeholder shape; by default a line of text. Put it in a SkeletonGroup. */
const Skeleton = ({
  width = '100%',
  height = 14,
  borderRadius = radius.small,
}: Props) => {
  const {colors} = useAppTheme();

  return (
    <View
      style={{width, height, borderRadius, backgroundColor: colors.skeleton}}
    />
  );
};

export default Skeleton;

import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useAppTheme} from '../../context/ThemeContext';
import {createRange} from '../../utils/numbers';
import {buildStarPath} from '../../utils/svgPaths';

export const STAR_COUNT = 5;

const CELL_SIZE = 24;
/** The share of a cell's width that is empty on each side of its star. */
const CELL_MARGIN_RATIO = 0.07;

const STARS_PATH = createRange(STAR_COUNT)
  .map(index =>
    buildStarPath({
      centerX: (index + 0.5) * CELL_SIZE,
      centerY: 12.8,
      pointCount: 5,
      outerRadius: 9.6,
      innerRadius: 4.7,
    }),
  )
  .join('');

const StarStrip = ({size, color}: {size: number; color: string}) => (
  <Svg
    width={size * STAR_COUNT}
    height={size}
    viewBox={`0 0 ${CELL_SIZE * STAR_COUNT} ${CELL_SIZE}`}>
    <Path
      d={STARS_PATH}
      fill={color}
      stroke={color}
      strokeWidth={2.4}
      strokeLinejoin="round"
    />
  </Svg>
);

type Props = {rating: number; size: number};

/** Five stars in square cells of `size`, filled up to `rating`. */
const Stars = ({rating, size}: Props) => {
  const {colors} = useAppTheme();
  const partialCell =
    CELL_MARGIN_RATIO + (rating % 1) * (1 - 2 * CELL_MARGIN_RATIO);
  const filledCells = Number.isInteger(rating)
    ? rating
    : Math.floor(rating) + partialCell;

  return (
    <View aria-hidden style={[styles.stars, {width: size * STAR_COUNT}]}>
      <StarStrip size={size} color={colors.inactive} />
      <View style={[styles.fill, {width: filledCells * size}]}>
        <StarStrip size={size} color={colors.star} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stars: {pointerEvents: 'none'},
  fill: {position: 'absolute', top: 0, left: 0, overflow: 'hidden'},
});

export default Stars;

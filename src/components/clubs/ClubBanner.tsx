import {Image, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useImageSource} from '../../hooks/useImageSource';
import {bannerPalettes, shadingColors} from '../../theme/palettes';
import {selectByHash} from '../../utils/hash';
import {buildOctagramGridPath} from '../../utils/svgPaths';

const TILE_SIZE = 48;

const createTiling = (columnCount: number, rowCount: number) => {
  const grid = {columnCount, rowCount, cellSize: TILE_SIZE};
  return {
    // Starts and ends in the middle of a tile, so that the pattern runs off every edge.
    viewBox: `${TILE_SIZE / 2} ${TILE_SIZE / 2} ${(columnCount - 1) * TILE_SIZE} ${(rowCount - 1) * TILE_SIZE}`,
    starsPath: buildOctagramGridPath({...grid, radius: TILE_SIZE / 2}),
    centersPath: buildOctagramGridPath({...grid, radius: TILE_SIZE / 7}),
  };
};

const BANNER_TILING = createTiling(9, 5);
const SQUARE_TILING = createTiling(3, 3);

type Props = {
  club: {id: string; coverUrl?: string | null};
  height: number;
  /** A rounded square thumbnail; the default fills its parent's width. */
  square?: boolean;
};

const ClubBanner = ({club, height, square}: Props) => {
  const imageProps = useImageSource(club.coverUrl);
  const {backgroundColor, textColor, patternColor} = selectByHash(
    bannerPalettes,
    club.id,
  );
  const {viewBox, starsPath, centersPath} = square
    ? SQUARE_TILING
    : BANNER_TILING;

  return (
    <View
      aria-hidden
      style={[
        styles.banner,
        {height, backgroundColor},
        square && {width: height, borderRadius: height * 0.26},
      ]}>
      {imageProps ? (
        <Image {...imageProps} style={StyleSheet.absoluteFill} />
      ) : (
        <Svg
          width="100%"
          height={height}
          viewBox={viewBox}
          preserveAspectRatio="xMidYMid slice">
          <Path
            d={starsPath}
            fill={shadingColors.shade}
            fillOpacity={0.2}
            stroke={textColor}
            strokeOpacity={0.25}
          />
          <Path
            d={centersPath}
            fill={patternColor}
            fillOpacity={square ? 0.8 : 0.35}
          />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {overflow: 'hidden', pointerEvents: 'none'},
});

export default ClubBanner;

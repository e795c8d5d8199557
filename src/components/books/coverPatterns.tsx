import type {ComponentType} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import type {CoverPalette} from '../../theme/palettes';
import {buildOctagramGridPath} from '../../utils/svgPaths';

// Each pattern occupies y = 85 to 150 of the cover's 100 by 150 view box, and
// is centered on x = 52, the middle of the area beside the spine.

const Sunrise = ({patternColor}: CoverPalette) => (
  <G fill={patternColor} fillOpacity={0.3}>
    {[65, 52, 39, 26, 14].map(radius => (
      <Circle key={radius} cx={52} cy={150} r={radius} />
    ))}
  </G>
);

const Rings = ({patternColor, textColor}: CoverPalette) => (
  <G>
    {[26, 19.5, 13, 7].map(radius => (
      <Circle
        key={radius}
        cx={52}
        cy={116}
        r={radius}
        fill="none"
        stroke={patternColor}
        strokeWidth={2}
      />
    ))}
    <Circle cx={52} cy={116} r={3} fill={textColor} />
  </G>
);

const Mountains = ({patternColor, textColor}: CoverPalette) => (
  <G>
    <Circle cx={68} cy={99} r={11} fill={textColor} fillOpacity={0.9} />
    <Path
      d="M30 150L74 114L100 134V150Z"
      fill={patternColor}
      fillOpacity={0.6}
    />
    <Path d="M0 150V132L32 96L74 150Z" fill={patternColor} />
  </G>
);

const Waves = ({patternColor}: CoverPalette) => (
  <G fill={patternColor} fillOpacity={0.32}>
    {[96, 108, 120, 132, 144].map(y => (
      <Path key={y} d={`M0 ${y}q12.5 -10 25 0t25 0t25 0t25 0V150H0Z`} />
    ))}
  </G>
);

const Arches = ({patternColor}: CoverPalette) => (
  <G fill={patternColor}>
    {[12, 40, 68].map((x, index) => (
      <Path
        key={x}
        d={`M${x} 150V113q0 -13 12 -21q12 8 12 21V150Z`}
        fillOpacity={index === 1 ? 1 : 0.6}
      />
    ))}
  </G>
);

const TILES_PATH = buildOctagramGridPath({
  columnCount: 4,
  rowCount: 2,
  cellSize: 23,
  radius: 11.5,
});
const TILE_CENTERS_PATH = buildOctagramGridPath({
  columnCount: 4,
  rowCount: 2,
  cellSize: 23,
  radius: 4,
});

const Tiles = ({patternColor, backgroundColor}: CoverPalette) => (
  <G transform="translate(6.5 98)">
    <Path d={TILES_PATH} fill={patternColor} fillOpacity={0.85} />
    <Path d={TILE_CENTERS_PATH} fill={backgroundColor} fillOpacity={0.5} />
  </G>
);

const Cypresses = ({patternColor, textColor}: CoverPalette) => (
  <G fill={patternColor}>
    <Circle cx={77} cy={101} r={7} fill={textColor} fillOpacity={0.9} />
    <Path d="M0 138Q55 116 100 128V150H0Z" fillOpacity={0.3} />
    <Path d="M51 141Q42 124 54 102Q66 124 57 141Z" fillOpacity={0.65} />
    <Path d="M28 140Q16 118 32 87Q48 118 36 140Z" />
    <Path d="M0 141Q40 131 100 145V150H0Z" />
  </G>
);

const Sailboat = ({patternColor, textColor}: CoverPalette) => (
  <G fill={patternColor}>
    <Path d="M54 87Q72 104 76 124H54Z" fill={textColor} fillOpacity={0.9} />
    <Path d="M51 96V124H31Z" />
    <Path d="M28 127H78L70 135H36Z" />
    <Path d="M0 135H100V150H0Z" fillOpacity={0.35} />
    <Path d="M0 143q12.5 -5 25 0t25 0t25 0t25 0V150H0Z" fillOpacity={0.5} />
  </G>
);

export const coverPatterns = {
  sunrise: Sunrise,
  rings: Rings,
  mountains: Mountains,
  waves: Waves,
  arches: Arches,
  tiles: Tiles,
  cypresses: Cypresses,
  sailboat: Sailboat,
};

export type CoverPattern = ComponentType<CoverPalette>;

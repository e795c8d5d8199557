import {memo} from 'react';
import {Platform} from 'react-native';
import Svg, {Text} from 'react-native-svg';

import type {CoverPalette} from '../../theme/palettes';
import {fonts} from '../../theme/typography';
import CoverFrame from './CoverFrame';
import {
  COVER_HEIGHT_RATIO,
  COVER_VIEW_BOX,
  layOutAuthor,
  layOutTitle,
  TITLE_LINE_HEIGHT,
  type TextLayout,
} from './coverLayout';
import type {CoverPattern} from './coverPatterns';

const TEXT_CENTER_X = 52.5;
const AUTHOR_TOP = 10;
const TITLE_TOP = 26;
const TITLE_TOP_WITHOUT_AUTHOR = 17;
/** The author's name is too small to read on a narrower cover. */
const MIN_WIDTH_FOR_AUTHOR = 60;
// On iOS, SVG text takes the face of its family that is closest to this weight.
// Elsewhere a weight would embolden the semibold face a second time.
const FONT_WEIGHT = Platform.OS === 'ios' ? '600' : undefined;

type CoverTextProps = TextLayout & {
  top: number;
  fontFamily: string;
  color: string;
  opacity?: number;
};

const CoverText = ({
  lines,
  fontSize,
  top,
  fontFamily,
  color,
  opacity = 1,
}: CoverTextProps) =>
  lines.map((line, index) => (
    <Text
      key={index}
      x={TEXT_CENTER_X}
      y={top + fontSize * (1 + index * TITLE_LINE_HEIGHT)}
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={fontSize}
      fontWeight={FONT_WEIGHT}
      fill={color}
      fillOpacity={opacity}>
      {line}
    </Text>
  ));

export type CoverDesign = {
  title: string;
  author?: string;
  palette: CoverPalette;
  pattern: CoverPattern;
};

type Props = CoverDesign & {width: number};

const GeneratedCover = ({
  title,
  author,
  palette,
  pattern: Pattern,
  width,
}: Props) => {
  const authorLayout =
    author && width >= MIN_WIDTH_FOR_AUTHOR ? layOutAuthor(author) : null;

  return (
    <CoverFrame width={width} backgroundColor={palette.backgroundColor}>
      <Svg
        width={width}
        height={width * COVER_HEIGHT_RATIO}
        viewBox={COVER_VIEW_BOX}>
        <Pattern {...palette} />
        {authorLayout && (
          <CoverText
            {...authorLayout}
            top={AUTHOR_TOP}
            fontFamily={fonts.sansSemiBold}
            color={palette.textColor}
            opacity={0.85}
          />
        )}
        <CoverText
          {...layOutTitle(title)}
          top={authorLayout ? TITLE_TOP : TITLE_TOP_WITHOUT_AUTHOR}
          fontFamily={fonts.serifSemiBold}
          color={palette.textColor}
        />
      </Svg>
    </CoverFrame>
  );
};

export default memo(GeneratedCover);

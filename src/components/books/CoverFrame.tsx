import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../context/ThemeContext';
import {shadingColors} from '../../theme/palettes';
import {clampNumber} from '../../utils/numbers';
import {COVER_HEIGHT_RATIO} from './coverLayout';

type Props = PropsWithChildren<{width: number; backgroundColor: string}>;

/** The shape of a book: 2:3, with a shaded spine and a soft shadow. */
const CoverFrame = ({width, backgroundColor, children}: Props) => {
  const {colors} = useAppTheme();
  const cornerRadius = clampNumber(width * 0.05, 3, 7);
  const corners = {
    borderTopLeftRadius: cornerRadius / 2,
    borderBottomLeftRadius: cornerRadius / 2,
    borderTopRightRadius: cornerRadius,
    borderBottomRightRadius: cornerRadius,
  };
  const boxShadow = `0 ${cornerRadius / 2}px ${cornerRadius * 1.5}px ${colors.shadow}`;

  return (
    <View
      aria-hidden
      style={[corners, {width, height: width * COVER_HEIGHT_RATIO, boxShadow}]}>
      <View style={[styles.content, corners, {backgroundColor}]}>
        {children}
        <View style={[styles.spine, styles.highlight]} />
        <View style={[styles.spine, styles.shade]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
  spine: {position: 'absolute', top: 0, bottom: 0},
  highlight: {
    left: 0,
    width: '3.5%',
    opacity: 0.16,
    backgroundColor: shadingColors.highlight,
  },
  shade: {
    left: '3.5%',
    width: '2.5%',
    opacity: 0.2,
    backgroundColor: shadingColors.shade,
  },
});

export default CoverFrame;

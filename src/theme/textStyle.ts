import {Platform, type TextStyle} from 'react-native';

import {fonts, typography, type TextVariant} from './typography';

/** iOS swaps an italic font for the upright one of its family unless `fontStyle` matches. */
export const getTextStyle = (variant: TextVariant): TextStyle => {
  const style = typography[variant];
  if (Platform.OS !== 'ios') {
    return style;
  }
  const isItalic = style.fontFamily === fonts.serifItalic;
  return {...style, fontStyle: isItalic ? 'italic' : 'normal'};
};

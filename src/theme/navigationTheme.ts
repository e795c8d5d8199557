import type {Theme} from '@react-navigation/native';

import type {AppTheme} from './themes';
import {fonts} from './typography';

export const createNavigationTheme = ({isDark, colors}: AppTheme): Theme => ({
  dark: isDark,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.errorFill,
  },
  fonts: {
    regular: {fontFamily: fonts.sans, fontWeight: 'normal'},
    medium: {fontFamily: fonts.sansSemiBold, fontWeight: 'normal'},
    bold: {fontFamily: fonts.sansSemiBold, fontWeight: 'normal'},
    heavy: {fontFamily: fonts.sansBold, fontWeight: 'normal'},
  },
});

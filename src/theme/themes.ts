import {darkColors, lightColors, type ThemeColors} from './colors';

export type AppTheme = {
  isDark: boolean;
  colors: ThemeColors;
};

export const darkTheme: AppTheme = {isDark: true, colors: darkColors};
export const lightTheme: AppTheme = {isDark: false, colors: lightColors};

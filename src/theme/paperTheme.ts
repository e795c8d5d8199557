import {configureFonts, type MD3Theme} from 'react-native-paper';

import type {ThemeColors} from './colors';
import type {AppTheme} from './themes';
import {fonts} from './typography';

const paperFonts = configureFonts({
  config: {fontFamily: fonts.sans, fontWeight: 'normal', letterSpacing: 0},
});

const createPaperColors = (colors: ThemeColors): MD3Theme['colors'] => ({
  primary: colors.accent,
  onPrimary: colors.onFill,
  primaryContainer: colors.accentContainer,
  onPrimaryContainer: colors.accent,
  secondary: colors.accent,
  onSecondary: colors.onFill,
  secondaryContainer: colors.accentContainer,
  onSecondaryContainer: colors.accent,
  tertiary: colors.warning,
  onTertiary: colors.warningContainer,
  tertiaryContainer: colors.warningContainer,
  onTertiaryContainer: colors.warning,
  background: colors.background,
  onBackground: colors.text,
  surface: colors.surface,
  onSurface: colors.text,
  surfaceVariant: colors.surfaceRaised,
  onSurfaceVariant: colors.textSecondary,
  surfaceDisabled: colors.border,
  onSurfaceDisabled: colors.textSecondary,
  error: colors.error,
  onError: colors.onFill,
  errorContainer: colors.errorContainer,
  onErrorContainer: colors.error,
  outline: colors.border,
  outlineVariant: colors.border,
  inverseSurface: colors.text,
  inverseOnSurface: colors.background,
  inversePrimary: colors.accentFill,
  shadow: colors.shadow,
  scrim: colors.backdrop,
  backdrop: colors.backdrop,
  elevation: {
    level0: colors.transparent,
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surfaceRaised,
    level4: colors.surfaceRaised,
    level5: colors.surfaceRaised,
  },
});

/** Returns the values that `PaperProvider` merges into its default theme. */
export const createPaperTheme = ({
  isDark,
  colors,
}: AppTheme): Partial<MD3Theme> => ({
  dark: isDark,
  fonts: paperFonts,
  colors: createPaperColors(colors),
});

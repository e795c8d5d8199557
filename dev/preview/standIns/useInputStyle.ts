import type {CSSProperties} from 'react';

import {useAppTheme} from '../../../src/context/ThemeContext';
import {radius, spacing} from '../../../src/theme/metrics';
import {typography} from '../../../src/theme/typography';

/** Styles an HTML input like the app's text fields. */
export const useInputStyle = (): CSSProperties => {
  const {colors, isDark} = useAppTheme();
  return {
    padding: spacing.md,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.control,
    background: colors.surfaceRaised,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  };
};

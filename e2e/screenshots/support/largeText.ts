import type {Page} from '@playwright/test';

import {
  BAR_MAX_FONT_SCALE,
  MAX_FONT_SIZE_INCREASE,
  typography,
} from '../../../src/theme/typography';

const SCALING = {
  fontScale: 2,
  maxIncrease: MAX_FONT_SIZE_INCREASE,
  barFontScale: BAR_MAX_FONT_SCALE,
  minScaledFontSize: typography.caption.fontSize,
};

/** Runs in the page, so it can use nothing from the module's scope. */
const observeTextStyles = (scaling: typeof SCALING): void => {
  const getFontScale = (element: HTMLElement): number => {
    const fontSize = parseFloat(element.style.fontSize);
    if (
      fontSize < scaling.minScaledFontSize ||
      element.closest('[aria-hidden="true"]')
    ) {
      return 1;
    }
    return element.closest('[role="toolbar"]')
      ? scaling.barFontScale
      : Math.min(scaling.fontScale, 1 + scaling.maxIncrease / fontSize);
  };

  const scaleText = (element: HTMLElement): void => {
    // A scaled size ends with ")", so no text is scaled twice.
    if (element.style.fontSize.endsWith('px')) {
      const fontScale = getFontScale(element);
      const {fontSize, lineHeight} = element.style;
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
  };

  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[style*="font-size"]')
      .forEach(scaleText),
  ).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
};

/**
 * Doubles font sizes and line heights, as a phone's 200% text setting does.
 *
 * React Native Web drops `allowFontScaling` and `maxFontSizeMultiplier`, so the
 * theme's limits are applied here: for titles and toolbars, while covers,
 * avatars, badges and tab labels keep their size. Not simulated: a limit on a
 * single text, a font size set in a StyleSheet, `fontScale` (it stays 1),
 * Android's nonlinear scaling and text in a web view.
 */
export const enlargeText = ({page}: {page: Page}) =>
  page.addInitScript(observeTextStyles, SCALING);

import type {Page} from '@playwright/test';

import {BAR_MAX_FONT_SCALE, typography} from '../../../src/theme/typography';

const SCALING = {
  fontScale: 2,
  barFontScale: BAR_MAX_FONT_SCALE,
  minScaledFontSize: typography.caption.fontSize,
};

/** Runs in the page, so it can use nothing from the module's scope. */
const observeTextStyles = (scaling: typeof SCALING): void => {
  const getFontScale = (element: HTMLElement): number => {
    const isFixedSize =
      element.closest('[aria-hidden="true"]') !== null ||
      parseFloat(element.style.fontSize) < scaling.minScaledFontSize;
    if (isFixedSize) {
      return 1;
    }
    const isBarTitle =
      element.role === 'heading' &&
      getComputedStyle(element).whiteSpace === 'nowrap';
    return isBarTitle ? scaling.barFontScale : scaling.fontScale;
  };

  const scaleText = (element: HTMLElement): void => {
    for (const property of ['lineHeight', 'fontSize'] as const) {
      const value = element.style[property];
      // A scaled value ends with ")", so no value is scaled twice.
      if (value.endsWith('px')) {
        element.style[property] = `calc(${value} * ${getFontScale(element)})`;
      }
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
 * React Native Web drops `allowFontScaling` and `maxFontSizeMultiplier`, so
 * they are inferred: covers, avatars, badges and tab labels keep their size,
 * and a single-line heading stops at `BAR_MAX_FONT_SCALE`. Any other limit is
 * ignored. Also not simulated: `fontScale` (it stays 1), Android's nonlinear
 * scaling, `adjustsFontSizeToFit`, and text inside a web view.
 */
export const enlargeText = ({page}: {page: Page}) =>
  page.addInitScript(observeTextStyles, SCALING);

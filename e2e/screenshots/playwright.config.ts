import {defineConfig} from '@playwright/test';

import {LANGUAGES} from '../../src/i18n/languages';
import {createBaseConfig, PHONE_VIEWPORT} from '../support/baseConfig';
import type {Preferences} from '../support/storageState';

const THEMES = ['dark', 'light'] as const;
const SIZES = [
  {suffix: '', viewport: PHONE_VIEWPORT},
  {suffix: '-small', viewport: {width: 320, height: 568}},
];

// One project per variant, from `dark-tr` to `light-en-small`.
const projects = SIZES.flatMap(({suffix, viewport}) =>
  THEMES.flatMap(theme =>
    LANGUAGES.map(language => ({
      name: `${theme}-${language}${suffix}`,
      use: {theme, language, viewport},
    })),
  ),
);

export default defineConfig<Preferences>(createBaseConfig('seed'), {
  testMatch: '*.screenshots.ts',
  fullyParallel: true,
  // More workers could exceed the limit on concurrent sign-ins of one user.
  workers: 2,
  use: {deviceScaleFactor: 2},
  projects,
});

import {defineConfig} from '@playwright/test';

import {LANGUAGES} from '../../src/i18n/languages';
import {createBaseConfig, PHONE_VIEWPORT} from '../support/baseConfig';
import type {Preferences} from '../support/storageState';

const SIZES = [
  {suffix: '', viewport: PHONE_VIEWPORT},
  {suffix: '-small', viewport: {width: 320, height: 568}},
];

// The projects are `tr`, `en`, `tr-small` and `en-small`.
const projects = SIZES.flatMap(({suffix, viewport}) =>
  LANGUAGES.map(language => ({
    name: `${language}${suffix}`,
    use: {language, locale: language, viewport},
  })),
);

export default defineConfig<Preferences>(createBaseConfig('seed'), {
  testMatch: '*.screenshots.ts',
  fullyParallel: true,
  // More workers could exceed the limit on concurrent sign-ins of one user.
  workers: 2,
  // The app follows the system's theme, so one visit yields both themes.
  use: {deviceScaleFactor: 2, theme: 'system', colorScheme: 'dark'},
  projects,
});

import {defineConfig} from '@playwright/test';

import {createBaseConfig} from './e2e/support/baseConfig';

export default defineConfig(createBaseConfig('catalog'), {
  testDir: './e2e',
  testMatch: '*.spec.ts',
  use: {screenshot: 'only-on-failure'},
});

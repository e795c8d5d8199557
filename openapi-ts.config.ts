import type {UserConfig} from '@hey-api/openapi-ts';

import {createLimitsPlugin} from './dev/scripts/limitsPlugin';

export default {
  input: './server/openapi.json',
  output: {
    path: './src/services/api/generated',
    header: [
      '// Generated from server/openapi.json by `npm run generate:api`.',
      '// @ts-nocheck: the client runtime refers to DOM types.',
    ],
  },
  logs: {file: false},
  plugins: [
    {name: '@hey-api/client-axios', baseUrl: false, throwOnError: true},
    '@hey-api/typescript',
    '@hey-api/sdk',
    createLimitsPlugin(),
  ],
} satisfies UserConfig;
